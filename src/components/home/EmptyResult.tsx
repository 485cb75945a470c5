import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEmptyMessage } from '../../hooks/useEmptyMessage';
import type { StationSearch } from '../../hooks/useStationSearch';
import { FindButton } from '../find/FindButton';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';

interface Props {
  search: StationSearch;
  /** For the panel over the map. */
  isCompact?: boolean;
}

/** Explains an empty search result, and offers actions that widen the search. */
export function EmptyResult({ search, isCompact }: Props): ReactElement | null {
  const message = useEmptyMessage(search.stationQuery, () => {
    search.editQuery('');
    search.close();
  });
  useAnnouncement(isCompact && message ? message.title : null);
  if (!message) return null;
  const { title, detail, actions } = message;
  const buttons = (
    <View className="flex-row flex-wrap justify-center gap-2">
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="tonal"
          className={isCompact ? 'grow' : 'shrink'}
          {...action}
        />
      ))}
    </View>
  );
  if (!isCompact) {
    return (
      <StatusMessage icon={SearchX} title={title} detail={detail}>
        {buttons}
        <FindButton stationQuery={search.stationQuery} />
      </StatusMessage>
    );
  }
  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="emphasis">{title}</Text>
      {detail && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
      {buttons}
      <FindButton stationQuery={search.stationQuery} />
    </View>
  );
}
