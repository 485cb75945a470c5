import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether a screen reader is running. */
export const ScreenReaderContext = createContext(false);

/** Holds one subscription for all the markers below it. */
export function ScreenReaderProvider({ children }: { children: ReactNode }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return <ScreenReaderContext value={isEnabled}>{children}</ScreenReaderContext>;
}
