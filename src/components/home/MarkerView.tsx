import Droplet from 'lucide-react-native/icons/droplet';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getSelectionLabel, type MapMarker } from '../../domain/markers/mapMarker';
import { getMarkerSize } from '../../domain/markers/markerSize';
import { COLORS, MARKER_COLORS } from '../../theme/colors';

/**
 * The frame is the touch target, and native maps clip whatever exceeds it. With this padding it
 * holds the shadow and the badge, and never reaches the centre of a neighbouring marker.
 */
const FRAME_PADDING = 6;
const ICON_SIZE = 15;
const ICONS = { ethanolFree: Droplet, flex: Sprout, regular: null };

export function MarkerView({ marker }: { marker: MapMarker }): ReactElement {
  const { width, height } = getMarkerSize(marker);
  const frameSize = { width: width + 2 * FRAME_PADDING, height: height + 2 * FRAME_PADDING };
  const backgroundColor = MARKER_COLORS[marker.category];
  const hasBadge = marker.kind === 'station' && !marker.isDot && marker.selectionLabel === null;
  return (
    <View collapsable={false} style={[styles.frame, frameSize]}>
      <View style={[styles.body, { width, height, borderRadius: height / 2, backgroundColor }]}>
        {!marker.isDot && <MarkerContent marker={marker} />}
      </View>
      {hasBadge && marker.stationIds.length > 1 && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.badgeCount}>
            {formatCompactCount(marker.stationIds.length)}
          </Text>
        </View>
      )}
    </View>
  );
}

function MarkerContent({ marker }: { marker: MapMarker }): ReactElement {
  if (marker.kind === 'cluster') {
    return (
      <Text allowFontScaling={false} style={styles.clusterCount}>
        {formatCompactCount(marker.stationCount)}
      </Text>
    );
  }
  const Icon = ICONS[marker.category];
  const label = getSelectionLabel(marker);
  return (
    <>
      {Icon && <Icon size={ICON_SIZE} color={MARKER_COLORS.ring} strokeWidth={2.5} />}
      {label !== null && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.selectionLabel}>
          {label}
        </Text>
      )}
    </>
  );
}

/** At most four characters below one million. Rounds down, so a label never overstates `count`. */
function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;
const markerText = {
  color: MARKER_COLORS.ring,
  fontFamily: 'Inter_700Bold',
  includeFontPadding: false,
} as const;

const styles = StyleSheet.create({
  frame: centered,
  body: {
    ...centered,
    flexDirection: 'row',
    gap: 3,
    borderWidth: 2,
    borderColor: MARKER_COLORS.ring,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
  clusterCount: { ...markerText, fontSize: 13 },
  selectionLabel: { ...markerText, fontSize: 14, flexShrink: 1 },
  badge: {
    ...centered,
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 16,
    height: 16,
    paddingHorizontal: 2,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: MARKER_COLORS.ring,
    backgroundColor: COLORS.light.ink,
  },
  badgeCount: { ...markerText, fontSize: 9 },
});
