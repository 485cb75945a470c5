import { useCallback } from 'react';

import type { ToastMessage } from '../store/uiStores';
import { useStores } from './useAppContext';

export function useShowToast(): (toast: ToastMessage) => void {
  const { overlay } = useStores();
  return useCallback((toast) => overlay.setState({ toast }), [overlay]);
}
