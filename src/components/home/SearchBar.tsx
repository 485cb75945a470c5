import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useIsFilterActive } from '../../hooks/useIsFilterActive';
import type { StationSearch } from '../../hooks/useStationSearch';
import { FilterSheet } from './FilterSheet';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import type { TextFieldHandle } from '../ui/TextField';

const MIN_FULL_LABEL_WIDTH = 350;

export type ViewMode = 'map' | 'list';

interface Props {
  fieldRef: Ref<TextFieldHandle>;
  viewMode: ViewMode;
  /** Undefined when the build has no map. */
  onViewModeChange?(viewMode: ViewMode): void;
  search: StationSearch;
}

export function SearchBar({ fieldRef, viewMode, onViewModeChange, search }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useStoreValue('filter', (state) => state.query);
  const isFilterActive = useIsFilterActive();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isMapVisible = viewMode === 'map';

  return (
    <View className="flex-row gap-2 px-4">
      <SearchField
        ref={fieldRef}
        label={t('search.label')}
        placeholder={width / fontScale < MIN_FULL_LABEL_WIDTH ? t('search.shortLabel') : undefined}
        query={query}
        onQueryChange={search.editQuery}
        onSubmit={search.submit}
        onFocus={search.open}
      />
      <IconButton
        variant="floating"
        icon={SlidersHorizontal}
        label={t(isFilterActive ? 'filter.titleActive' : 'filter.title')}
        hasIndicator={isFilterActive}
        onPress={() => setSheetOpen(true)}
      />
      {onViewModeChange && (
        <IconButton
          variant="floating"
          icon={isMapVisible ? ListIcon : MapIcon}
          label={t(isMapVisible ? 'stations.showList' : 'stations.showMap')}
          onPress={() => onViewModeChange(isMapVisible ? 'list' : 'map')}
        />
      )}
      {isSheetOpen && <FilterSheet onClose={() => setSheetOpen(false)} />}
    </View>
  );
}
