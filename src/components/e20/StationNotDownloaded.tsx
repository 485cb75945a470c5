import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { SavedContact } from '../saved/SavedContact';
import { StatusMessage } from '../ui/StatusMessage';
import { E20OfferCard } from './E20OfferCard';

/** For a station that the main feed lacks, while the E20 data that may hold it is absent. */
export function StationNotDownloaded({ stationId }: { stationId: string }): ReactElement {
  const { t } = useTranslation();
  const saved = useStoreValue('saved', (state) =>
    state.stations.find(({ id }) => id === stationId),
  );
  return (
    <>
      {saved ? (
        <View className="rounded-card bg-surface p-4">
          <SavedContact saved={saved} />
        </View>
      ) : (
        <StatusMessage
          icon={Database}
          title={t('e20.notOnPhone')}
          detail={t('e20.notOnPhoneDetail')}
        />
      )}
      <E20OfferCard title={t('e20.promptTitle')} />
    </>
  );
}
