import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getFuelCategory } from '../../domain/grade';
import type { TripStop } from '../../domain/trip/tripPlan';
import { MARKER_COLORS } from '../../theme/colors';

export const STOP_NUMBER_SIZE = 26;
const DOT_SIZE = 10;

interface Props {
  stop: TripStop;
  size?: number;
  /** Leaves the number out, where there is no room for it. */
  isDot?: boolean;
}

/** A disc in the colour of the stop's fuel. It uses no class names, so that a map can draw it. */
export function StopNumber({ stop, size = STOP_NUMBER_SIZE, isDot }: Props): ReactElement {
  const diameter = isDot ? DOT_SIZE : size;
  const backgroundColor = MARKER_COLORS[getFuelCategory(stop.product.grade)];
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      {!isDot && (
        <Text allowFontScaling={false} style={[styles.number, { fontSize: size / 2 }]}>
          {stop.stopNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 9999 },
  number: { color: MARKER_COLORS.ring, fontFamily: 'Inter_700Bold', includeFontPadding: false },
});
