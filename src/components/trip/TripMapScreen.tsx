import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBounds, INDIA_VIEWPORT } from '../../domain/geo';
import { useStationCard } from '../../hooks/useStationCard';
import { type Trip, useTripPlan } from '../../hooks/useTripPlan';
import { COMPACT_FONT_SCALE_LIMIT, FLOATING_SHADOW, SCREEN_MARGIN } from '../../theme/dimensions';
import { MapPane } from '../home/MapPane';
import { ESTIMATED_CARD_HEIGHT, StationCard } from '../home/StationCard';
import { BackButton } from '../ui/BackButton';
import { Text } from '../ui/Text';

const HEADER_HEIGHT = 72;

export function TripMapScreen(): ReactElement {
  const trip = useTripPlan();
  return trip ? <TripMap trip={trip} /> : <Redirect href="/trip" />;
}

function TripMap({ trip: { plan, waypoints } }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [cameraBounds] = useState(() => getBounds(waypoints));
  const [cardHeight, setCardHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const { card, openCard, closeCard, showNextStation } = useStationCard();
  const bottomInset = insets.bottom + SCREEN_MARGIN;

  return (
    <View className="flex-1 bg-canvas">
      <MapPane
        selection={plan.selection}
        selected={card && card.listings[card.index]}
        onSelect={(stationIds) => openCard({ kind: 'marker', stationIds })}
        onDeselect={closeCard}
        initialViewport={INDIA_VIEWPORT}
        cameraBounds={cameraBounds}
        waypoints={waypoints}
        padding={{
          top: insets.top + HEADER_HEIGHT,
          bottom: bottomInset + (card ? cardHeight : 0),
        }}
      />
      <View className="absolute inset-x-4 flex-row gap-2" style={{ top: insets.top + 8 }}>
        <BackButton isFloating />
        <View
          className="min-h-12 flex-1 justify-center rounded-sheet border border-border bg-surface px-4 py-1"
          style={FLOATING_SHADOW}
        >
          <Text role="heading" variant="emphasis" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {t('trip.pumpCount', { count: plan.pumpCount })}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {t('trip.straightLinesShort')}
          </Text>
        </View>
      </View>
      {card && (
        <StationCard
          card={card}
          onNext={showNextStation}
          onShowStation={({ id }) => openCard({ kind: 'station', stationIds: [id] })}
          bottomInset={bottomInset}
          onHeightChange={setCardHeight}
          onClose={closeCard}
        />
      )}
    </View>
  );
}
