import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { groupPumpsByTown, type TownPumps } from '../../domain/trip/pumpGroups';
import type { RoutePump } from '../../domain/trip/tripPlan';
import type { RouteTrip } from '../../hooks/useTrip';
import { getOffsetLabel, getRouteKmLabel, getTripTitle } from '../../i18n/tripLabels';
import { SCREEN_MARGIN } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { PageFrame, PageTitle } from '../ui/Page';
import { Text } from '../ui/Text';
import { PumpCard } from './PumpCard';

/** The pumps listed for a collapsed town, so that later towns need little scrolling. */
const COLLAPSED_PUMP_COUNT = 2;

type Row = { kind: 'heading' | 'expander'; town: TownPumps } | { kind: 'pump'; pump: RoutePump };

function listRows(town: TownPumps, isExpanded: boolean): Row[] {
  const isCollapsed = !isExpanded && town.pumps.length > COLLAPSED_PUMP_COUNT + 1;
  const pumps = isCollapsed ? town.pumps.slice(0, COLLAPSED_PUMP_COUNT) : town.pumps;
  const rows: Row[] = [
    { kind: 'heading', town },
    ...pumps.map((pump): Row => ({ kind: 'pump', pump })),
  ];
  return isCollapsed ? [...rows, { kind: 'expander', town }] : rows;
}

export function TripPumpsScreen({ trip: { plan, waypoints } }: { trip: RouteTrip }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [expandedCities, setExpandedCities] = useState<string[]>([]);
  const rows = useMemo(
    () =>
      groupPumpsByTown(plan.pumps).flatMap((town) =>
        listRows(town, expandedCities.includes(town.city)),
      ),
    [plan, expandedCities],
  );

  function renderRow(row: Row): ReactElement {
    if (row.kind === 'pump') {
      const { pump } = row;
      return (
        <PumpCard
          pump={pump}
          distanceLabel={getRouteKmLabel(pump, t)}
          note={getOffsetLabel(pump, t)}
        />
      );
    }
    const { city, pumps } = row.town;
    if (row.kind === 'expander') {
      return (
        <Button
          variant="tonal"
          label={t('trip.pumps.showAll', { total: pumps.length, city })}
          onPress={() => setExpandedCities([...expandedCities, city])}
          className="mb-2.5"
        />
      );
    }
    return (
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pb-2 pt-3">
        <Text role="heading" variant="name" className="shrink">
          {city}
        </Text>
        <Text variant="secondary" color="muted">
          {t('trip.pumps.count', { count: pumps.length })}
        </Text>
      </View>
    );
  }

  return (
    <PageFrame>
      <List
        data={rows}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderRow(item)}
        bottomInset={insets.bottom + SCREEN_MARGIN}
        ListHeaderComponent={
          <PageTitle title={t('trip.pumps.title')} subtitle={getTripTitle(waypoints, t)} />
        }
      />
    </PageFrame>
  );
}
