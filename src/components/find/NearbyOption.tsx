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
  const { filter, origin } = useStores();
  const { locate, isLocating } = useStoreValue('location', (state) => state);
  const showToast = useShowToast();

  async function sortByPosition(): Promise<void> {
    const { status } = await locate();
    if (status !== 'found') {
      return showToast({ text: t(status === 'timeout' ? 'nearMe.timeout' : 'nearMe.locationOff') });
    }
    // A place that the Stations tab's query names would become the origin again.
    filter.getState().setQuery('');
    origin.setState({ place: null });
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
