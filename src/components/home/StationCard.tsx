import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getDistanceKm } from '../../domain/geo';
import { isSpecialty } from '../../domain/grade';
import type { Station } from '../../domain/station';
import { NEAR_ME_RADIUS_KM } from '../../domain/stationIndex/stationIndex';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useOrigin } from '../../hooks/useOrigin';
import type { Card } from '../../hooks/useStationCard';
import { joinPhrases } from '../../i18n/format';
import { ContactButtons } from '../station/ContactButtons';
import { StationLink } from '../station/StationLink';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CardSheet } from './CardSheet';
import { CardSummary } from './CardSummary';
import { FlexFuelWarning, useNeedsFlexWarning } from './FlexFuelWarning';

/** The card's usual height, for the layout around it until it is measured. */
export const ESTIMATED_CARD_HEIGHT = 196;

/** The least window width, at the default font scale, that holds three labelled buttons. */
const MIN_LABELLED_WIDTH = 380;

interface Props extends Omit<ComponentProps<typeof CardSheet>, 'children' | 'footer'> {
  card: Card;
  onNext(): void;
  onShowStation(station: Station): void;
}

export function StationCard({ card, onNext, onShowStation, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const origin = useOrigin();
  const { request, listings, index } = card;
  const { station, product } = listings[index];
  const distanceLabel = useDistanceLabel(station);
  const isBeyondRadius =
    request.kind === 'nearest' &&
    origin !== null &&
    getDistanceKm(origin, listings[0].station) > NEAR_ME_RADIUS_KM;
  const radiusWarning = isBeyondRadius && t('nearMe.noneWithin', { radius: NEAR_ME_RADIUS_KM });
  useAnnouncement(joinPhrases(radiusWarning, station.name, distanceLabel));

  const needsFlexWarning = useNeedsFlexWarning(listings[index]);

  const hasNext = listings.length > 1;
  const isNarrow = width / fontScale < MIN_LABELLED_WIDTH;
  const buttons = (
    <ContactButtons station={station} isCompact={hasNext && isNarrow}>
      {hasNext && (
        <Button
          variant="tonal"
          icon={ChevronRight}
          iconPosition={isNarrow ? 'alone' : 'trailing'}
          label={t('card.next')}
          onPress={onNext}
        />
      )}
    </ContactButtons>
  );

  const summary = (
    <StationLink stationId={station.id}>
      <CardSummary
        station={station}
        product={product}
        distanceLabel={distanceLabel}
        qualifier={getQualifier(card, t)}
      />
    </StationLink>
  );

  return (
    <CardSheet {...sheetProps} contentKey={station.id} footer={buttons}>
      {radiusWarning && <Banner isSilent icon={TriangleAlert} message={radiusWarning} />}
      {needsFlexWarning ? (
        <FlexFuelWarning
          listing={listings[index]}
          // A card of the nearest stations follows the new filter by itself.
          onPetrolAnswer={(nearest) => request.kind !== 'nearest' && onShowStation(nearest)}
        >
          {summary}
        </FlexFuelWarning>
      ) : (
        summary
      )}
    </CardSheet>
  );
}

/** Why the card shows this station, or its position among several. */
function getQualifier({ request, listings, index }: Card, t: TFunction): string | undefined {
  const values = { position: index + 1, total: listings.length };
  if (request.kind !== 'nearest')
    return listings.length > 1 ? t('card.position', values) : undefined;
  if (index > 0) return t('card.nearestPosition', values);
  // Near Me skips E20-only stations, even when the filter matches a station by its E20 product.
  const skipsNearer = request.scope === 'specialty' && !isSpecialty(listings[0].product.grade);
  return t(skipsNearer ? 'nearMe.nearestSpecialty' : 'nearMe.nearest');
}
