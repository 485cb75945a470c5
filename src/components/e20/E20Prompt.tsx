import Database from 'lucide-react-native/icons/database';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../../hooks/useAppContext';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { E20OfferCard } from './E20OfferCard';

/** Says why E20 is selected but the national E20 stations are not showing yet. */
export function E20Prompt(): ReactElement | null {
  const { t } = useTranslation();
  const isSelected = useStoreValue('filter', (state) => state.grades.includes('E20'));
  const status = useStoreValue('e20', (state) => state.status);
  if (!isSelected) return null;
  if (status === 'loading') {
    return <Banner tone="accent" icon={Database} message={t('e20.loading')} />;
  }
  return status === 'absent' ? <DismissibleOffer /> : null;
}

function DismissibleOffer(): ReactElement | null {
  const { t } = useTranslation();
  const [isDismissed, setDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <E20OfferCard
      title={t('e20.promptTitle')}
      action={
        <IconButton
          icon={X}
          color="muted"
          label={t('e20.notNow')}
          onPress={() => setDismissed(true)}
        />
      }
    />
  );
}
