import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { VisibleRegion } from '../../domain/geo';
import { getTermText } from '../../domain/search/searchQuery';
import { useStores } from '../../hooks/useAppContext';
import type { StationSearch } from '../../hooks/useStationSearch';
import { COMPACT_FONT_SCALE_LIMIT, FLOATING_SHADOW } from '../../theme/dimensions';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  region: VisibleRegion;
  search: StationSearch;
  /** Called once `region` is the origin. */
  onListed(): void;
}

/** Makes the list follow the map. Absent while `region` has no station. */
export function ListAreaButton({ region, search, onListed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { filter, origin } = useStores();
  const { bounds, viewport } = region;
  const isEmpty = useMemo(
    () => search.selection.selectWithin(bounds).count === 0,
    [search.selection, bounds],
  );
  if (isEmpty) return null;

  function listArea(): void {
    const { lat, lng } = viewport;
    filter.getState().setQuery(getTermText(search.query));
    origin.setState({
      isTyped: false,
      place: { kind: 'mapArea', name: t('search.mapCentre'), lat, lng, bounds },
    });
    onListed();
  }

  return (
    <Pressable
      role="button"
      onPress={listArea}
      className="mt-1 min-h-12 flex-row items-center gap-2 self-center rounded-full border border-border bg-surface px-4 active:opacity-70"
      style={FLOATING_SHADOW}
    >
      <Icon icon={ListIcon} color="accent" size={18} />
      <Text variant="emphasis" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {t('search.listArea')}
      </Text>
    </Pressable>
  );
}
