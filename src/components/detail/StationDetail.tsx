import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useSavedActions } from '../../hooks/useSavedActions';
import { useStationActions } from '../../hooks/useStationActions';
import { formatAddress, joinPhrases } from '../../i18n/format';
import { ContactButtons } from '../station/ContactButtons';
import { OfflineBanner } from '../station/OfflineBanner';
import { IconButton } from '../ui/IconButton';
import { LinkRow } from '../ui/LinkRow';
import { Page, PageTitle } from '../ui/Page';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FreshnessSection } from './FreshnessSection';
import { ProductRow } from './ProductRow';

interface Props {
  station: Station;
}

export function StationDetail({ station }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Page actions={<HeaderActions station={station} />}>
      <StationHeading station={station} />
      <View className="gap-2">
        <ContactButtons station={station} />
        {station.phone === null && (
          <Text variant="caption" color="muted" className="px-1">
            {t('station.noPhone')}
          </Text>
        )}
      </View>
      <OfflineBanner />
      <Section title={t('station.fuels')}>
        {station.products.map((product) => (
          <ProductRow key={product.productName} station={station} product={product} />
        ))}
      </Section>
      <FreshnessSection station={station} />
      <Section>
        <LinkRow
          icon={Flag}
          label={t('report.title')}
          onPress={() => router.navigate({ pathname: '/report/[id]', params: { id: station.id } })}
        />
        <LinkRow
          icon={BookOpen}
          label={t('guide.title')}
          onPress={() => router.navigate('/fuel-guide')}
        />
      </Section>
      <Text variant="caption" color="muted" className="text-center">
        {t('station.footer')}
      </Text>
    </Page>
  );
}

function StationHeading({ station }: Props): ReactElement {
  const { t } = useTranslation();
  const distance = useDistanceLabel(station);
  const place = useStoreValue('origin', (state) => state.place?.name);
  const distancePhrase =
    distance &&
    (place ? t('station.fromPlace', { distance, place }) : t('station.away', { distance }));
  return (
    <View className="gap-1">
      <Text variant="emphasis" color="muted">
        {joinPhrases(station.brand, distancePhrase)}
      </Text>
      <PageTitle title={station.name} subtitle={formatAddress(station)} />
    </View>
  );
}

function HeaderActions({ station }: Props): ReactElement {
  const { t } = useTranslation();
  const { shareStation } = useStationActions(station);
  const { saveStation, removeStation } = useSavedActions();
  const isSaved = useStoreValue('saved', (state) =>
    state.stations.some(({ id }) => id === station.id),
  );
  return (
    <>
      <IconButton
        variant="surface"
        icon={Share2}
        label={t('share.action')}
        onPress={shareStation}
      />
      <IconButton
        variant="surface"
        icon={Bookmark}
        color={isSaved ? 'accent' : 'ink'}
        isFilled={isSaved}
        label={t(isSaved ? 'saved.remove' : 'saved.add')}
        onPress={() => void (isSaved ? removeStation(station.id) : saveStation(station))}
      />
    </>
  );
}
