import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { StationListing } from '../../domain/markers/pinnedStations';
import type { StationMatch, StationSelection } from '../../domain/stationIndex/stationIndex';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useOrigin } from '../../hooks/useOrigin';
import { FLOATING_GAP, NEAR_ME_BUTTON_HEIGHT } from '../../theme/dimensions';
import { StationLink } from '../station/StationLink';
import { StationSummary } from '../station/StationSummary';
import { List } from '../ui/List';

const PAGE_SIZE = 30;

interface Props {
  selection: StationSelection;
  /** A new value returns to the first page. New data or a new position keep the scroll offset. */
  criteriaKey: string;
  /** From the screen's bottom edge to the Near Me button. */
  bottomInset: number;
  header: ReactElement;
  emptyMessage: ReactElement;
}

export function StationList({
  selection,
  criteriaKey,
  bottomInset,
  header,
  emptyMessage,
}: Props): ReactElement {
  const origin = useOrigin();
  const listRef = useRef<FlashListRef<StationMatch>>(null);

  const [paging, setPaging] = useState({ criteriaKey, limit: PAGE_SIZE });
  const limit = paging.criteriaKey === criteriaKey ? paging.limit : PAGE_SIZE;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  const matches = useMemo(() => selection.listStations(origin, limit), [selection, origin, limit]);

  return (
    <List
      ref={listRef}
      data={matches}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item, index }) => (
        <StationRow
          station={item.station}
          product={item.product}
          isFirst={index === 0}
          isLast={index === selection.count - 1}
        />
      )}
      bottomInset={bottomInset + NEAR_ME_BUTTON_HEIGHT + FLOATING_GAP}
      onEndReached={() => {
        if (limit < selection.count) setPaging({ criteriaKey, limit: limit + PAGE_SIZE });
      }}
      onEndReachedThreshold={2}
      ListHeaderComponent={selection.count > 0 ? header : null}
      ListEmptyComponent={emptyMessage}
    />
  );
}

interface RowProps extends StationListing {
  isFirst: boolean;
  isLast: boolean;
}

/** The rows together form one card. Memoised: FlashList renders every row whenever its parent renders. */
const StationRow = memo(function StationRow({
  station,
  product,
  isFirst,
  isLast,
}: RowProps): ReactElement {
  const distanceLabel = useDistanceLabel(station);
  return (
    <View
      className={`bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      <StationLink stationId={station.id} className="p-3.5">
        <StationSummary station={station} product={product} distanceLabel={distanceLabel} />
      </StationLink>
      {!isLast && <View className="ml-[70px] mr-3.5 h-px bg-border" />}
    </View>
  );
});
