import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../ui/Page';
import { CaveatsCard } from './CaveatsCard';

export function CaveatsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('caveats.title')} subtitle={t('welcome.subtitle')}>
      <CaveatsCard />
    </Page>
  );
}
