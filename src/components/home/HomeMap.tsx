import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';

import { getCenteredBounds, INDIA_VIEWPORT, type VisibleRegion } from '../../domain/geo';
import type { StationSelection } from '../../domain/stationIndex/stationIndex';
import { useStores, useStoreValue } from '../../hooks/useAppContext';
import { useOrigin } from '../../hooks/useOrigin';
import type { StationFinder } from '../../hooks/useStationFinder';
import { EmptyViewNotice } from './EmptyViewNotice';
import { MapPane } from './MapPane';

interface Props {
  /** Null while the list covers the map. The map stays mounted to keep its camera. */
  selection: StationSelection | null;
  finder: StationFinder;
  /** The heights that the controls cover, from the screen's edges. */
  topInset: number;
  bottomInset: number;
  onRegionChange(region: VisibleRegion): void;
  onBackgroundPress(): void;
}

export function HomeMap({
  selection,
  finder,
  topInset,
  bottomInset,
  onRegionChange,
  onBackgroundPress,
}: Props): ReactElement {
  const { preferences } = useStores();
  const place = useStoreValue('origin', (state) => state.place);
  // A search moves the camera to its results by itself.
  const hasQuery = useStoreValue('filter', (state) => state.query !== '');
  const waypoints = useMemo(() => (place ? [place] : []), [place]);
  const [initialViewport] = useState(preferences.getState().lastViewport ?? INDIA_VIEWPORT);
  const { card } = finder;
  useNearestCamera(finder);

  return (
    // Fabric would flatten this view while the map is visible, and so re-attach the map on every
    // change of the props below. On Android that leaks a renderer and can lose the markers.
    <View
      testID="home-map"
      collapsable={false}
      className="flex-1"
      aria-hidden={selection === null}
      pointerEvents={selection ? 'auto' : 'none'}
    >
      <MapPane
        selection={selection}
        selected={card && card.listings[card.index]}
        onSelect={(stationIds) => finder.openCard({ kind: 'marker', stationIds })}
        onDeselect={() => {
          finder.closeCard();
          onBackgroundPress();
        }}
        initialViewport={initialViewport}
        cameraBounds={finder.cameraBounds}
        waypoints={waypoints}
        padding={{ top: topInset, bottom: bottomInset }}
        onRegionChange={(region) => {
          preferences.getState().saveViewport(region.viewport);
          onRegionChange(region);
        }}
        renderEmptyView={({ viewport }) =>
          selection &&
          !hasQuery && (
            <EmptyViewNotice selection={selection} center={viewport} onShow={finder.showStation} />
          )
        }
      />
    </View>
  );
}

/** Keeps the origin centred and the card's station in view while the card shows a nearest one. */
function useNearestCamera({ request, card, setCameraBounds }: StationFinder): void {
  const origin = useOrigin();
  const station = card?.listings[card.index].station;
  const moveCamera = useEffectEvent(() => {
    if (origin) setCameraBounds(getCenteredBounds(origin, station ?? origin));
  });
  useEffect(() => {
    if (request?.kind === 'nearest') moveCamera();
  }, [request, origin?.lat, origin?.lng, station?.id]);
}
