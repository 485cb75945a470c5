import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores, useStoreValue } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';

/** Makes the user's position the origin, so that the pump they stand at comes first. */
export function NearbyOption(): ReactElement {
  const { t } = useTranslation();
  const { origin } = useStores();
  const { locate, isLocating } = useStoreValue('location', (state) => state);
  const showToast = useShowToast();

  async function sortByPosition(): Promise<void> {
    const { status } = await locate();
    if (status === 'found') origin.setState({ place: null });
    else showToast({ text: t(status === 'timeout' ? 'nearMe.timeout' : 'nearMe.locationOff') });
  }

  return (
    <Section>
      <LinkRow
        icon={LocateFixed}
        label={t('find.nearby')}
        isBusy={isLocating}
        onPress={() => void sortByPosition()}
      />
    </Section>
  );
}
