import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Confidence } from '../../domain/station';
import { Text } from '../ui/Text';

const LEVEL_STYLES = {
  high: { color: 'accent', fill: 'bg-accent', barCount: 3 },
  medium: { color: 'warning', fill: 'bg-warning', barCount: 2 },
  low: { color: 'error', fill: 'bg-error', barCount: 1 },
} as const;

const BAR_HEIGHTS = ['h-1.5', 'h-[9px]', 'h-3'];

export interface Note {
  text: string;
  isWarning?: boolean;
}

interface Props {
  confidence: Confidence;
  /** The phrases that follow the level. */
  notes: Note[];
}

export function ConfidenceLabel({ confidence, notes }: Props): ReactElement {
  const { t } = useTranslation();
  const { color, fill, barCount } = LEVEL_STYLES[confidence];
  return (
    <View className="shrink flex-row items-start gap-1.5">
      <View
        role="img"
        aria-label={t('confidence.name')}
        className="h-[15px] w-4 flex-row items-end justify-between"
      >
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            className={`w-1 rounded-bar ${height} ${index < barCount ? fill : 'bg-border'}`}
          />
        ))}
      </View>
      <Text variant="caption" color="muted" className="shrink">
        <Text variant="badge" color={color}>
          {t(`confidence.${confidence}`)}
        </Text>
        {notes.map(({ text, isWarning }) =>
          isWarning ? (
            <Fragment key={text}>
              {' · '}
              <Text variant="badge" color="warning">
                {text}
              </Text>
            </Fragment>
          ) : (
            ` · ${text}`
          ),
        )}
      </Text>
    </View>
  );
}
