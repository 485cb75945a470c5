import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { FuelCategory } from '../../domain/station';
import { GAP_LABEL_SIZE, STOP_PIN_SIZE } from '../../domain/trip/tripLayout';
import type { TripStop } from '../../domain/trip/tripPlan';
import { COLORS, type ColorScheme, MARKER_COLORS } from '../../theme/colors';
import { getFontStyle } from '../../theme/typography';
import { StopNumber } from './StopNumber';

export function StopSymbol(props: { stop: TripStop; isSelected: boolean }): ReactElement {
  return (
    <View collapsable={false} style={styles.stopFrame}>
      <View style={styles.ring}>
        <StopNumber stop={props.stop} size={props.isSelected ? 38 : 28} />
      </View>
    </View>
  );
}

export function PumpSymbol(props: { category: FuelCategory; isSelected: boolean }): ReactElement {
  const size = props.isSelected ? 24 : 12;
  const backgroundColor = MARKER_COLORS[props.category];
  return (
    <View collapsable={false} style={styles.pumpFrame}>
      <View style={[styles.ring, { width: size, height: size, backgroundColor }]} />
    </View>
  );
}

interface GapSymbolProps {
  text: string;
  scheme: ColorScheme;
  color: 'warning' | 'error';
}

export function GapSymbol({ text, scheme, color }: GapSymbolProps): ReactElement {
  const colors = COLORS[scheme];
  return (
    <View collapsable={false} style={styles.gapFrame}>
      <View
        style={[
          styles.gapLabel,
          { backgroundColor: colors['warning-tint'], borderColor: colors[color] },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[getFontStyle('tab', text), { color: colors[color], textAlign: 'center' }]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

/** Each frame has a fixed size, at which a native map rasterises the symbol. */
const styles = StyleSheet.create({
  stopFrame: { ...centered, width: STOP_PIN_SIZE, height: STOP_PIN_SIZE },
  pumpFrame: { ...centered, width: 32, height: 32 },
  gapFrame: { ...centered, ...GAP_LABEL_SIZE },
  ring: { borderRadius: 9999, borderWidth: 2, borderColor: MARKER_COLORS.ring },
  gapLabel: { borderRadius: 8, borderWidth: 1, paddingHorizontal: 6, paddingVertical: 3 },
});
