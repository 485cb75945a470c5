import { useIsFocused } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  type Bounds,
  containsPoint,
  getBounds,
  getCenter,
  INDIA_VIEWPORT,
  type VisibleRegion,
} from '../../domain/geo';
import type { RoutePlan, RoutePump, TripStop } from '../../domain/trip/tripPlan';
import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import type { RouteTrip } from '../../hooks/useTrip';
import { capitalize, joinPhrases } from '../../i18n/format';
import { formatTripLength, getStopCountLabel, getTripTitle } from '../../i18n/tripLabels';
import type { StationMapHandle, StationMapProps } from '../../services/stationMap';
import { COMPACT_FONT_SCALE_LIMIT, FLOATING_SHADOW, SCREEN_MARGIN } from '../../theme/dimensions';
import { CardSheet } from '../home/CardSheet';
import { ContactButtons } from '../station/ContactButtons';
import { BackButton } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { listRouteLines } from './routeLines';
import { getPumpKey, listRoutePins } from './routePins';
import { RoutePumpDetails } from './RoutePumpDetails';

const HEADER_HEIGHT = 72;
const ESTIMATED_CARD_HEIGHT = 190;
const MAX_FIT_ZOOM = 12;
const LABEL_MARGIN_SHARE = 0.15;

/** The trip's pumps are pins of its route. */
const NO_MARKERS = {
  markers: [],
  renderMarker: () => <></>,
  getMarkerLabel: () => '',
  onMarkerPress() {},
} satisfies Partial<StationMapProps>;

/** Wider than the roads, so that a label on the outermost one stays in view. */
function getPlanBounds({ path, rejectedRoad }: RoutePlan): Bounds {
  const bounds = getBounds([...path, ...(rejectedRoad?.path ?? [])]);
  const margin = (bounds.east - bounds.west) * LABEL_MARGIN_SHARE;
  return { ...bounds, west: bounds.west - margin, east: bounds.east + margin };
}

function findPump(plan: RoutePlan, key: string | null): RoutePump | TripStop | undefined {
  return [...plan.stops, ...plan.pumps].find((pump) => getPumpKey(pump) === key);
}

export function TripMapScreen({ trip }: { trip: RouteTrip }): ReactElement {
  const { t } = useTranslation();
  const { StationMap, haptics } = useServices();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const userPosition = useStoreValue('location', (state) => state.position);
  const { plan, request } = trip;
  const mapRef = useRef<StationMapHandle>(null);
  const [region, setRegion] = useState<VisibleRegion | null>(null);
  const [selectedKey, setSelectedKey] = useState(plan.stops[0] ? getPumpKey(plan.stops[0]) : null);
  const [cardHeight, setCardHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const [bounds] = useState(() => getPlanBounds(plan));
  useEffect(() => mapRef.current?.fitBounds(bounds, MAX_FIT_ZOOM), [bounds]);

  function selectPump(pump: RoutePump): void {
    haptics.signalSelection();
    setSelectedKey(getPumpKey(pump));
  }

  const selectedPump = findPump(plan, selectedKey);
  const hasOtherStop = plan.stops.some((stop) => stop !== selectedPump);

  /** Reaches also the stops whose pins cover each other. After the last one comes the first. */
  function selectNextStop(): void {
    const stop =
      plan.stops[(plan.stops.findIndex((other) => other === selectedPump) + 1) % plan.stops.length];
    selectPump(stop);
    if (region && !containsPoint(region.bounds, stop.station.lat, stop.station.lng)) {
      mapRef.current?.fitBounds(getBounds([stop.station]), region.viewport.zoom);
    }
  }

  const lines = useMemo(() => listRouteLines(plan, colors), [plan, colors]);
  const pins = listRoutePins({ trip, region, selectedPump, scheme, onSelect: selectPump }, t);
  const bottomInset = insets.bottom + SCREEN_MARGIN;

  return (
    <View className="flex-1 bg-canvas">
      {StationMap && (
        <StationMap
          {...NO_MARKERS}
          ref={mapRef}
          initialViewport={{ ...INDIA_VIEWPORT, ...getCenter(bounds) }}
          isScreenFocused={isScreenFocused}
          route={{ lines, pins }}
          waypoints={request.waypoints}
          userPosition={userPosition}
          colorScheme={scheme}
          padding={{
            top: insets.top + HEADER_HEIGHT,
            bottom: bottomInset + (selectedPump ? cardHeight : 0),
          }}
          onBackgroundPress={() => setSelectedKey(null)}
          onRegionChange={setRegion}
        />
      )}
      <View className="absolute inset-x-4 flex-row gap-2" style={{ top: insets.top + 8 }}>
        <BackButton isFloating />
        <MapTitle trip={trip} />
      </View>
      {selectedPump && (
        <CardSheet
          bottomInset={bottomInset}
          height={cardHeight}
          onHeightChange={setCardHeight}
          onClose={() => setSelectedKey(null)}
          footer={
            <ContactButtons station={selectedPump.station} isCompact={hasOtherStop}>
              {hasOtherStop && (
                <Button
                  variant="tonal"
                  icon={ChevronRight}
                  iconPosition="alone"
                  label={t('trip.stop.next')}
                  onPress={selectNextStop}
                  className="grow"
                />
              )}
            </ContactButtons>
          }
        >
          <RoutePumpDetails pump={selectedPump} plan={plan} />
        </CardSheet>
      )}
    </View>
  );
}

function MapTitle({ trip: { plan, waypoints } }: { trip: RouteTrip }): ReactElement {
  const { t } = useTranslation();
  const length = t('trip.length', { distance: formatTripLength(plan, t) });
  return (
    <View
      className="min-h-12 flex-1 justify-center rounded-sheet border border-border bg-surface px-4 py-1"
      style={FLOATING_SHADOW}
    >
      <Text role="heading" variant="emphasis" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {getTripTitle(waypoints, t)}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {capitalize(joinPhrases(getStopCountLabel(plan, t), length))}
      </Text>
    </View>
  );
}
