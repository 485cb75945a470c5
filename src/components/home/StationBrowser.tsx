import { useIsFocused, useNavigation } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useAppContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useMapPan } from '../../hooks/useMapPan';
import { useRequestedStation } from '../../hooks/useRequestedStation';
import type { NearestScope } from '../../hooks/useStationCard';
import { useStationFinder } from '../../hooks/useStationFinder';
import { useSearchCamera } from '../../hooks/useSearchCamera';
import { useStationSearch } from '../../hooks/useStationSearch';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { FLOATING_GAP, NEAR_ME_BUTTON_HEIGHT } from '../../theme/dimensions';
import { GradeChips } from './GradeChips';
import { ESTIMATED_CARD_HEIGHT, StationCard } from './StationCard';
import type { TextFieldHandle } from '../ui/TextField';
import { HomeMap } from './HomeMap';
import { ListAreaButton } from './ListAreaButton';
import { MapSearchPanel } from './MapSearchPanel';
import { NearMeButtons } from './NearMeButtons';
import { SearchBar, type ViewMode } from './SearchBar';
import { SearchResultList } from './SearchResultList';
import { StationNotices } from './StationNotices';

const ESTIMATED_CONTROLS_HEIGHT = 112;
/** The map keeps this much of its height, however much the controls cover. */
const MIN_MAP_HEIGHT = 64;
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
  const [controlsBottom, setControlsBottom] = useState(insets.top + ESTIMATED_CONTROLS_HEIGHT);
  const finder = useStationFinder();
  const search = useStationSearch(finder);
  const pan = useMapPan(finder.cameraBounds);
  const isMapVisible = viewMode === 'map';
  const card = isMapVisible || !hasMap ? finder.card : null;

  const bottomInset = clearance + (card ? cardHeight + FLOATING_GAP : 0);
  const { height } = useWindowDimensions();
  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  const mapPadding = getMapPadding(height, controlsBottom, bottomInset);

  useSearchCamera(search, isMapVisible, finder);
  useBackButton(useIsFocused() && search.isOpen, search.close);

  useRequestedStation((station) => {
    setViewMode(hasMap ? 'map' : 'list');
    search.close();
    finder.showStation(station);
  });

  async function findNearUser(scope: NearestScope): Promise<void> {
    search.close();
    const outcome = await finder.findNearUser(scope);
    if (outcome === 'superseded') return;
    if (outcome === 'found') setViewMode(hasMap ? 'map' : 'list');
    // The user may have opened another screen while the position was awaited.
    else if (navigation.isFocused()) searchFieldRef.current?.focus();
  }

  function showAreaList(): void {
    finder.clearResult();
    pan.reset();
    setViewMode('list');
  }

  return (
    <View className="flex-1 bg-canvas">
      <HomeMap
        selection={isMapVisible ? search.selection : null}
        finder={finder}
        topInset={mapPadding.top}
        bottomInset={mapPadding.bottom}
        onRegionChange={pan.reportRegion}
        onBackgroundPress={search.close}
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
          search={search}
        />
        <GradeChips />
        <StationNotices finder={finder} onRetryNearMe={() => void findNearUser(finder.lastScope)} />
        {isMapVisible ? (
          <>
            <MapSearchPanel search={{ ...search, isOpen: search.isOpen && !card }} />
            <View
              testID="free-map-area"
              pointerEvents="box-none"
              className="flex-1"
              onLayout={({ nativeEvent }) => setControlsBottom(nativeEvent.layout.y)}
            >
              {pan.region && (
                <ListAreaButton region={pan.region} search={search} onListed={showAreaList} />
              )}
            </View>
          </>
        ) : (
          <SearchResultList search={search} bottomInset={bottomInset} />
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
          height={cardHeight}
          onHeightChange={setCardHeight}
          onClose={finder.closeCard}
        />
      )}
    </View>
  );
}

/** Keeps fitted results clear of the controls and the card and, where there is room, of Near Me. */
function getMapPadding(
  screenHeight: number,
  controlsBottom: number,
  bottomInset: number,
): { top: number; bottom: number } {
  const spareHeight = screenHeight - controlsBottom - bottomInset - MIN_MAP_HEIGHT;
  return {
    top: Math.max(0, controlsBottom + Math.min(0, spareHeight)),
    bottom: bottomInset + Math.max(0, Math.min(NEAR_ME_BUTTON_HEIGHT, spareHeight)),
  };
}
