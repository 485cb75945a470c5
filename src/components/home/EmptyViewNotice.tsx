import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Bounds, type Coordinates, getBounds } from '../../domain/geo';
import type { Station } from '../../domain/station';
import type { StationSelection } from '../../domain/stationIndex/stationIndex';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { formatLocality } from '../../i18n/format';
import { FLOATING_GAP, FLOATING_SHADOW, NEAR_ME_BUTTON_HEIGHT } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  selection: StationSelection;
  center: Coordinates;
  onShow(station: Station, bounds: Bounds): void;
}

/** Offers the station of `selection` nearest to `center`, for a map that shows none of them. */
export function EmptyViewNotice({ selection, center, onShow }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const station = useMemo(
    () => selection.listStations(center, 1).at(0)?.station,
    [selection, center],
  );
  useAnnouncement(station ? t('emptyView.title') : null);
  if (!station) return null;
  const locality = formatLocality(station);
  return (
    <View
      className="absolute inset-x-4 flex-row flex-wrap items-center gap-2 rounded-card border border-border bg-surface py-2.5 pl-4 pr-2.5"
      style={{ ...FLOATING_SHADOW, bottom: clearance + NEAR_ME_BUTTON_HEIGHT + FLOATING_GAP }}
    >
      <View className="min-w-[50%] flex-1">
        <Text variant="emphasis">{t('emptyView.title')}</Text>
        {locality !== '' && (
          <Text variant="caption" color="muted">
            {t('emptyView.nearest', { locality })}
          </Text>
        )}
      </View>
      <Button
        variant="tonal"
        label={t('emptyView.action')}
        onPress={() => onShow(station, getBounds([center, station]))}
        className="shrink grow-0"
      />
    </View>
  );
}
