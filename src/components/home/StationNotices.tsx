import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { parseQuery } from '../../domain/search/searchQuery';
import { useServices, useStores, useStoreValue } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import type { StationFinder } from '../../hooks/useStationFinder';
import { E20Prompt } from '../e20/E20Prompt';
import { OfflineBanner } from '../station/OfflineBanner';
import { Banner } from '../ui/Banner';

interface Props {
  finder: StationFinder;
  onRetryNearMe(): void;
}

/** The banners below the chip row. They scroll when large text would fill the screen. */
export function StationNotices({ finder, onRetryNearMe }: Props): ReactElement {
  const { t } = useTranslation();
  const { origin } = useStores();
  const place = useStoreValue('origin', (state) => state.place);
  const hasPlaceText = useStoreValue('filter', ({ query }) => parseQuery(query).words.length > 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="max-h-[40%] shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      <NearMeFailureBanner finder={finder} onRetryNearMe={onRetryNearMe} />
      <OfflineBanner />
      {/* The search field shows the place, until something clears it. */}
      {place && !hasPlaceText && (
        <Banner
          tone="accent"
          icon={MapPin}
          message={t('search.distancesFrom', { place: place.name })}
          onDismiss={() => {
            origin.setState({ place: null });
            finder.clearResult();
          }}
        />
      )}
      <E20Prompt />
    </ScrollView>
  );
}

function NearMeFailureBanner({ finder, onRetryNearMe }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { linking } = useServices();
  const showToast = useShowToast();
  const locationOff = { icon: MapPinOff, message: t('nearMe.locationOff') };
  const retry = { label: t('common.retry'), onPress: onRetryNearMe };
  const openSettings = {
    label: t('nearMe.openSettings'),
    onPress: (): void =>
      void linking.openAppSettings().catch(() => showToast({ text: t('nearMe.noSettings') })),
  };
  const banners = {
    denied: locationOff,
    blocked: { ...locationOff, action: openSettings },
    servicesOff: { ...locationOff, detail: t('nearMe.servicesOff'), action: retry },
    timeout: { icon: MapPinOff, message: t('nearMe.timeout'), action: retry },
    noMatch: { icon: SearchX, message: t('nearMe.noMatch') },
  };
  return finder.failure && <Banner {...banners[finder.failure]} onDismiss={finder.clearResult} />;
}
