import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { INDIA_VIEWPORT } from '../../domain/geo';
import type { Station } from '../../domain/station';
import type { StationSelection } from '../../domain/stationIndex/stationIndex';
import { useStores, useStoreValue } from '../../hooks/useAppContext';
import type { StationFinder } from '../../hooks/useStationFinder';

import { MapPane } from './MapPane';

const SEARCH_CONTROLS_HEIGHT = 112;

interface Props {
  /** Null while the list covers the map. The map stays mounted to keep its camera. */
  selection: StationSelection | null;
  selectedStation: Station | undefined;
  finder: StationFinder;
  /** The height that the tab bar and the station card cover. */
  bottomInset: number;
}

export function HomeMap({ selection, selectedStation, finder, bottomInset }: Props): ReactElement {
  const insets = useSafeAreaInsets();

  const { preferences } = useStores();
  const place = useStoreValue('origin', (state) => state.place);
  const waypoints = useMemo(() => (place ? [place] : []), [place]);
  const [initialViewport] = useState(preferences.getState().lastViewport ?? INDIA_VIEWPORT);
  return (
    <View
      className="flex-1"
      aria-hidden={selection === null}
      pointerEvents={selection ? 'auto' : 'none'}
    >
      <MapPane
        selection={selection}
        selectedStation={selectedStation}
        onSelect={(stationIds) => finder.setCard({ stationIds, reason: 'marker' })}
        initialViewport={initialViewport}
        cameraBounds={finder.cameraBounds}
        waypoints={waypoints}
        padding={{
          top: insets.top + SEARCH_CONTROLS_HEIGHT,
          bottom: bottomInset,
        }}
        onViewportChange={preferences.getState().saveViewport}
      />
    </View>
  );
}
