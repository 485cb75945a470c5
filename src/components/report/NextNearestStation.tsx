import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDistanceKm } from '../../domain/geo';
import type { Product, Station } from '../../domain/station';
import { useAlternatives } from '../../hooks/useAlternatives';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRiderEvidenceLookup } from '../../hooks/useRiderEvidence';
import { formatDistance } from '../../i18n/format';
import { DirectionsButton } from '../station/DirectionsButton';
import { StationLink } from '../station/StationLink';
import { SuggestedStation } from '../station/SuggestedStation';
import { Text } from '../ui/Text';

/** How many of the nearest stations are searched for one that is not reported out too. */
const CANDIDATE_COUNT = 10;

interface Props {
  station: Station;
  product: Product;
}

/** Where to go after "It was out". */
export function NextNearestStation({ station, product }: Props): ReactElement {
  const { t } = useTranslation();
  const getEvidence = useRiderEvidenceLookup();
  const candidates = useAlternatives(station, product, CANDIDATE_COUNT);
  const next =
    candidates.find((match) => getEvidence(match.station, match.product)?.kind !== 'unavailable') ??
    candidates.at(0);
  const title = t(next ? 'evidence.nextNearest' : 'evidence.noAlternative', {
    grade: product.grade,
  });
  useAnnouncement(next ? `${title}: ${next.station.name}` : title);
  return (
    <View className="gap-2 rounded-button bg-canvas p-3">
      <Text role="heading" variant="badge" color="muted">
        {title}
      </Text>
      {next && (
        <>
          <StationLink stationId={next.station.id}>
            <SuggestedStation
              station={next.station}
              product={next.product}
              distanceLabel={formatDistance(getDistanceKm(station, next.station), t)}
            />
          </StationLink>
          <DirectionsButton
            station={next.station}
            label={t('evidence.goThere')}
            accessibilityLabel={`${t('evidence.goThere')}: ${next.station.name}`}
          />
        </>
      )}
    </View>
  );
}
