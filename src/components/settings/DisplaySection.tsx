import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_PREFERENCES } from '../../domain/language';
import { useStoreValue } from '../../hooks/useAppContext';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';
import { OptionSetting } from './OptionSetting';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage, appearance, setAppearance } = useStoreValue(
    'preferences',
    (state) => state,
  );
  return (
    <Section title={t('settings.display')}>
      <OptionSetting
        icon={Languages}
        title={t('settings.language')}
        options={LANGUAGE_PREFERENCES}
        getLabel={(option) => t(`settings.languageOption.${option}`)}
        value={language}
        onChange={setLanguage}
      />
      <OptionSetting
        icon={Moon}
        title={t('settings.appearance')}
        options={['system', 'light', 'dark']}
        getLabel={(option) => t(`settings.appearanceOption.${option}`)}
        value={appearance}
        onChange={setAppearance}
      />
      <LinkRow icon={Ruler} label={t('settings.distanceUnit')} value={t('units.kmSymbol')} />
    </Section>
  );
}
