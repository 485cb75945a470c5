import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findMatchingProduct } from '../../domain/filter';
import { isSpecialty, listOtherSpecialties } from '../../domain/grade';
import type { Station } from '../../domain/station';
import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { showStationOnMap } from '../../hooks/useRequestedStation';
import { useSavedActions } from '../../hooks/useSavedActions';
import { useShareText } from '../../hooks/useShareText';
import { getShareText } from '../../i18n/shareText';
import { joinPhrases } from '../../i18n/format';
import { StationUnsentNotices } from '../report/UnsentNotice';
import { BrandTile } from '../station/BrandTile';
import { ContactButtons } from '../station/ContactButtons';
import { OfflineBanner } from '../station/OfflineBanner';
import { IconButton } from '../ui/IconButton';
import { LinkRow } from '../ui/LinkRow';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AlternativesSection } from './AlternativesSection';
import { ContactDetails } from './ContactDetails';
import { ProductCard } from './ProductCard';
import { ProductRow } from './ProductRow';
import { SourceRow } from './SourceRow';

interface Props {
  station: Station;
}

export function StationDetail({ station }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  // The same product as on the row or card that opened this screen.
  const mainProduct = useStoreValue(
    'filter',
    (filter) => findMatchingProduct(station, filter, today) ?? station.products[0],
  );
  const cardProducts = [mainProduct, ...listOtherSpecialties(station, mainProduct)];
  const rowProducts = station.products.filter((product) => !cardProducts.includes(product));
  return (
    <Page actions={<HeaderActions station={station} />}>
      <StationTitle station={station} />
      <ContactDetails station={station} />
      <ContactButtons station={station} />
      <OfflineBanner />
      <StationUnsentNotices station={station} />
      {cardProducts.map((product) => (
        <ProductCard key={product.productName} station={station} product={product} />
      ))}
      <Section>
        {rowProducts.length > 0 && (
          <View className="gap-2.5 py-3.5">
            {rowProducts.map((product) => (
              <ProductRow key={product.productName} product={product} />
            ))}
          </View>
        )}
        <SourceRow station={station} />
      </Section>
      {isSpecialty(mainProduct.grade) && (
        <AlternativesSection station={station} product={mainProduct} />
      )}
      <Section>
        <LinkRow
          icon={Flag}
          label={t('report.title')}
          onPress={() => router.navigate({ pathname: '/report/[id]', params: { id: station.id } })}
        />
        <LinkRow
          icon={CirclePlus}
          label={t('find.title')}
          onPress={() => router.navigate({ pathname: '/find/[id]', params: { id: station.id } })}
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

function StationTitle({ station }: Props): ReactElement {
  const { t } = useTranslation();
  const distance = useDistanceLabel(station);
  const place = useStoreValue('origin', (state) => state.place?.name);
  const distancePhrase =
    distance &&
    (place ? t('station.fromPlace', { distance, place }) : t('station.away', { distance }));
  return (
    <View className="flex-row items-center gap-3">
      <BrandTile isLarge brand={station.brand} />
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {station.name}
        </Text>
        <Text variant="secondary" color="muted">
          {joinPhrases(station.brand, distancePhrase)}
        </Text>
      </View>
    </View>
  );
}

function HeaderActions({ station }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { StationMap } = useServices();
  const shareText = useShareText();
  const { saveStation, removeStation } = useSavedActions();
  const isSaved = useStoreValue('saved', (state) =>
    state.stations.some(({ id }) => id === station.id),
  );
  return (
    <>
      {StationMap && (
        <IconButton
          variant="surface"
          icon={MapIcon}
          label={t('station.showOnMap')}
          onPress={() => showStationOnMap(station.id)}
        />
      )}
      <IconButton
        variant="surface"
        icon={Share2}
        label={t('share.action')}
        onPress={() => shareText(getShareText(station, i18n))}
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
