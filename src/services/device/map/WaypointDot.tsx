import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, type ColorScheme } from '../../../theme/colors';

/** A hollow ring, so that a waypoint differs from a station and from the user's position. */
export function WaypointDot({ colorScheme }: { colorScheme: ColorScheme }): ReactElement {
  const { accent, surface } = COLORS[colorScheme];
  return (
    <View
      collapsable={false}
      style={[styles.dot, { borderColor: accent, backgroundColor: surface }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 5 },
});
