import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { StationSearch } from '../../hooks/useStationSearch';
import { FLOATING_SHADOW } from '../../theme/dimensions';
import { EmptyResult } from './EmptyResult';
import { SearchSuggestions } from './SearchSuggestions';

/** Floats over the map with the search suggestions and the empty message. */
export function MapSearchPanel({ search }: { search: StationSearch }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="mx-4 mt-1 max-h-[45%] shrink-0 grow-0 rounded-card bg-surface"
      style={FLOATING_SHADOW}
    >
      <SearchSuggestions search={search} />
      {search.selection.count === 0 && <EmptyResult isCompact search={search} />}
    </ScrollView>
  );
}
