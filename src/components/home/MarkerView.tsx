import Droplet from 'lucide-react-native/icons/droplet';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { ClusterMarker, MapMarker, StationMarker } from '../../domain/markers/mapMarker';
import type { FuelCategory } from '../../domain/station';
import { COLORS, MARKER_COLORS } from '../../theme/colors';

/** The touch target. Native maps rasterise a marker at this size and clip whatever exceeds it. */
const FRAME_SIZE = 48;
const MAX_DIAMETER = 44;
const ICONS = { ethanolFree: Droplet, flex: Sprout, regular: null };

interface MarkerViewProps {
  marker: MapMarker;
  isSelected: boolean;
}

export function MarkerView({ marker, isSelected }: MarkerViewProps): ReactElement {
  return (
    <View collapsable={false} style={styles.frame}>
      {marker.kind === 'cluster' ? (
        <ClusterSymbol marker={marker} />
      ) : (
        <StationSymbol marker={marker} isSelected={isSelected} />
      )}
    </View>
  );
}

function ClusterSymbol({ marker }: { marker: ClusterMarker }): ReactElement {
  const diameter = Math.min(MAX_DIAMETER, 26 + 2 * Math.round(3 * Math.log10(marker.stationCount)));
  return (
    <Disc category={marker.category} diameter={diameter}>
      <Text allowFontScaling={false} style={styles.clusterCount}>
        {formatCompactCount(marker.stationCount)}
      </Text>
    </Disc>
  );
}

function StationSymbol({
  marker,
  isSelected,
}: MarkerViewProps & { marker: StationMarker }): ReactElement {
  const Icon = ICONS[marker.category];
  const diameter = (Icon ? 32 : 20) + (isSelected ? 12 : 0);
  return (
    <>
      <Disc category={marker.category} diameter={diameter}>
        {Icon && <Icon size={diameter / 2} color={MARKER_COLORS.ring} strokeWidth={2.5} />}
      </Disc>
      {marker.stationIds.length > 1 && (
        <View style={[styles.badge, !Icon && !isSelected && styles.insetBadge]}>
          <Text allowFontScaling={false} style={styles.badgeCount}>
            {formatCompactCount(marker.stationIds.length)}
          </Text>
        </View>
      )}
    </>
  );
}

interface DiscProps {
  category: FuelCategory;
  diameter: number;
  children: ReactNode;
}

function Disc({ category, diameter, children }: DiscProps): ReactElement {
  const size = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <View style={[styles.disc, size, { backgroundColor: MARKER_COLORS[category] }]}>
      {children}
    </View>
  );
}

/** At most four characters below one million. Rounds down, so a label never overstates `count`. */
function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;
const countText = {
  color: MARKER_COLORS.ring,
  fontFamily: 'Inter_700Bold',
  includeFontPadding: false,
} as const;

const styles = StyleSheet.create({
  frame: { ...centered, width: FRAME_SIZE, height: FRAME_SIZE },
  disc: {
    ...centered,
    borderWidth: 2,
    borderColor: MARKER_COLORS.ring,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
  clusterCount: { ...countText, fontSize: 13 },
  badge: {
    ...centered,
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 3,
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: MARKER_COLORS.ring,
    backgroundColor: COLORS.light.ink,
  },
  insetBadge: { top: 4, right: 4 },
  badgeCount: { ...countText, fontSize: 10 },
});
