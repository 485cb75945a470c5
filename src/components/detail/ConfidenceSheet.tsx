import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Confidence } from '../../domain/station';
import { ConfidenceLabel } from '../station/ConfidenceLabel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SHEET_HEIGHT = 360;
const LEVELS: Confidence[] = ['high', 'medium', 'low'];

export function ConfidenceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('confidence.name')}
      height={SHEET_HEIGHT}
      onClose={onClose}
      renderContent={() => (
        <View className="gap-4">
          <Text>{t('confidence.intro')}</Text>
          <View className="gap-3 rounded-card bg-canvas p-4">
            {LEVELS.map((level) => (
              <ConfidenceLabel
                key={level}
                confidence={level}
                notes={[{ text: t(`confidence.range.${level}`) }]}
              />
            ))}
          </View>
          <Text variant="secondary" color="muted">
            {t('confidence.riders')}
          </Text>
        </View>
      )}
    />
  );
}
