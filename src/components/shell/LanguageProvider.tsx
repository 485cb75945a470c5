import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { createI18n, resolveLanguage } from '../../i18n/createI18n';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { getDeviceLanguages, lifecycle } = useServices();
  const preference = useStoreValue('preferences', (state) => state.language);
  const [i18n] = useState(() => createI18n(resolveLanguage(preference, getDeviceLanguages())));

  useEffect(() => {
    function applyLanguage(): void {
      const language = resolveLanguage(preference, getDeviceLanguages());
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }
    applyLanguage();
    // Android keeps the app running when the device language changes.
    return lifecycle.subscribe(applyLanguage);
  }, [i18n, preference, getDeviceLanguages, lifecycle]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
