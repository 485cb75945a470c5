import { useNavigation } from 'expo-router';
import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isEmptyQuery, parseQuery } from '../../domain/search/searchQuery';
import { useServices, useStoreValue } from '../../hooks/useAppContext';
import { useRequestedStation } from '../../hooks/useRequestedStation';
import type { NearestScope } from '../../hooks/useStationCard';
import { useStationFinder } from '../../hooks/useStationFinder';
import { useStationSelection } from '../../hooks/useStationSelection';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { FLOATING_GAP } from '../../theme/dimensions';
import { GradeChips } from './GradeChips';
import { ESTIMATED_CARD_HEIGHT, StationCard } from './StationCard';
import type { TextFieldHandle } from '../ui/TextField';
import { HomeMap } from './HomeMap';
import { MapSearchPanel } from './MapSearchPanel';
import { NearMeButtons } from './NearMeButtons';
import { SearchBar, type ViewMode } from './SearchBar';
import { SearchResultList } from './SearchResultList';
import { StationNotices } from './StationNotices';

const CAMERA_FIT_DELAY_MS = 400;
const SEARCH_CONTROLS_HEIGHT = 112;
const SHORT_SCREEN_HEIGHT = 720;

/** The map and the list, under one search bar and filter. */
export function StationBrowser(): ReactElement {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const navigation = useNavigation();
  const hasMap = useServices().StationMap !== null;
  const [viewMode, setViewMode] = useState<ViewMode>(hasMap ? 'map' : 'list');
  const [cardHeight, setCardHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const searchFieldRef = useRef<TextFieldHandle>(null);
  // Deferring the query keeps typing responsive while all stations are searched.
  const query = useDeferredValue(useStoreValue('filter', (state) => state.query));
  const selection = useStationSelection({ query });
  const finder = useStationFinder();
  const isMapVisible = viewMode === 'map';
  const card = isMapVisible || !hasMap ? finder.card : null;

  const bottomInset = clearance + (card ? cardHeight + FLOATING_GAP : 0);
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  const fitSearchResults = useEffectEvent(() => finder.setCameraBounds(selection.getBounds()));
  useEffect(() => {
    if (!isMapVisible || isEmptyQuery(parseQuery(query))) return;
    const timer = setTimeout(fitSearchResults, CAMERA_FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, isMapVisible]);

  useRequestedStation((station) => {
    setViewMode(hasMap ? 'map' : 'list');
    finder.showStation(station);
  });

  async function findNearUser(scope: NearestScope): Promise<void> {
    Keyboard.dismiss();
    const outcome = await finder.findNearUser(scope);
    if (outcome === 'superseded') return;
    if (outcome === 'found') setViewMode(hasMap ? 'map' : 'list');
    // The user may have opened another screen while the position was awaited.
    else if (navigation.isFocused()) searchFieldRef.current?.focus();
  }

  return (
    <View className="flex-1 bg-canvas">
      <HomeMap
        selection={isMapVisible ? selection : null}
        finder={finder}
        topInset={insets.top + SEARCH_CONTROLS_HEIGHT}
        bottomInset={bottomInset}
      />
      <View
        pointerEvents="box-none"
        className={`absolute inset-0 ${isMapVisible ? 'bg-transparent' : 'bg-canvas'}`}
        style={{ paddingTop: insets.top + 8 }}
      >
        <SearchBar
          fieldRef={searchFieldRef}
          viewMode={viewMode}
          onViewModeChange={hasMap ? setViewMode : undefined}
          onQueryEdit={finder.clearResult}
        />
        <GradeChips isFloating />
        <StationNotices finder={finder} onRetryNearMe={() => void findNearUser(finder.lastScope)} />
        {isMapVisible ? (
          <MapSearchPanel
            selection={selection}
            query={query}
            onSelectPlace={finder.findNearPlace}
          />
        ) : (
          <SearchResultList
            selection={selection}
            query={query}
            bottomInset={bottomInset}
            onSelectPlace={finder.findNearPlace}
          />
        )}
      </View>
      <NearMeButtons
        bottom={bottomInset}
        isCompact={!isMapVisible || (card !== null && isShortScreen)}
        onPress={(scope) => void findNearUser(scope)}
      />
      {card && (
        <StationCard
          card={card}
          onNext={finder.showNextStation}
          onShowStation={finder.showStation}
          bottomInset={clearance}
          onHeightChange={setCardHeight}
          onClose={finder.closeCard}
        />
      )}
    </View>
  );
}
