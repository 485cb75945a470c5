import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { isSpecialty } from '../../domain/grade';
import { NEAR_ME_RADIUS_KM } from '../../domain/stationIndex/stationIndex';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import type { CardMatch } from '../../hooks/useCardMatches';
import type { CardState } from '../../hooks/useStationFinder';
import { useTheme } from '../../hooks/useTheme';
import { joinPhrases } from '../../i18n/format';
import { FLOATING_SHADOW, TAB_PILL_MARGIN } from '../../theme/dimensions';
import { ContactButtons } from '../station/ContactButtons';
import { StationLink } from '../station/StationLink';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SHEET_ACCESSIBILITY_PROPS } from '../ui/Sheet';
import { CardSummary } from './CardSummary';

/** The card's usual height, for the layout around it until it is measured. */
export const ESTIMATED_CARD_HEIGHT = 196;

const MAX_WINDOW_FRACTION = 0.48;

interface Props {
  /** One station, or several at the same coordinates. */
  matches: CardMatch[];
  reason: CardState['reason'];
  bottomInset: number;
  onHeightChange(height: number): void;
  onClose(): void;
}

export function StationCard({
  matches,
  reason,
  bottomInset,
  onHeightChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const [pageCount, setPageCount] = useState(0);
  const matchIndex = pageCount % matches.length;
  const { station, product } = matches[matchIndex];
  const distanceLabel = useDistanceLabel(station);
  const radiusWarning =
    reason === 'nearestBeyondRadius' && t('nearMe.noneWithin', { radius: NEAR_ME_RADIUS_KM });
  useAnnouncement(joinPhrases(radiusWarning, station.name, distanceLabel));
  useBackButton(useIsFocused(), onClose);

  // Near Me skips E20-only stations, even when the filter matches a station by its E20 product.
  const isNearestOverall = isSpecialty(product.grade) || !isSpecialty(station.products[0].grade);
  const nearestLabel = t(isNearestOverall ? 'nearMe.nearest' : 'nearMe.nearestSpecialty');

  return (
    <BottomSheet
      detached
      enablePanDownToClose
      bottomInset={bottomInset}
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
      {...SHEET_ACCESSIBILITY_PROPS}
      handleComponent={null}
      backgroundComponent={null}
      style={{ marginHorizontal: TAB_PILL_MARGIN }}
    >
      <BottomSheetScrollView
        style={{
          ...FLOATING_SHADOW,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
          borderRadius: 24,
        }}
      >
        <View
          className="gap-3 p-4"
          onAccessibilityEscape={onClose}
          onLayout={(event) => onHeightChange(Math.min(event.nativeEvent.layout.height, maxHeight))}
        >
          {radiusWarning && <Banner isSilent icon={TriangleAlert} message={radiusWarning} />}
          <StationLink stationId={station.id}>
            <CardSummary
              station={station}
              product={product}
              distanceLabel={distanceLabel}
              qualifier={reason === 'marker' ? undefined : nearestLabel}
            />
          </StationLink>
          <ContactButtons station={station} />
          {matches.length > 1 && (
            <Button
              variant="plain"
              label={t('stations.nextAtPosition', {
                position: matchIndex + 1,
                total: matches.length,
              })}
              onPress={() => setPageCount(pageCount + 1)}
              className="-my-2"
            />
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
