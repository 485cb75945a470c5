import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, type ColorScheme, MARKER_COLORS } from '../../../theme/colors';

const HALO_ALPHA_HEX = '33';

export function UserDot({ colorScheme }: { colorScheme: ColorScheme }): ReactElement {
  const { accent } = COLORS[colorScheme];
  return (
    <View collapsable={false} style={[styles.halo, { backgroundColor: accent + HALO_ALPHA_HEX }]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: MARKER_COLORS.ring,
    backgroundColor: COLORS.light.accent,
  },
});
