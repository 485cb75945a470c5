import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Station } from '../../domain/station';
import { formatDate } from '../../i18n/format';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ConfidenceSheet } from './ConfidenceSheet';

/** The source of the station's data, beside the button that explains confidence. */
export function SourceRow({ station }: { station: Station }): ReactElement {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const date = formatDate(station.sourceConfirmedAt, i18n.language);
  return (
    <View className="-mr-3.5 flex-row items-center">
      <Text variant="caption" color="muted" className="flex-1 py-2">
        {t('station.source', { source: station.sourceName, date })}
      </Text>
      <IconButton
        icon={Info}
        color="muted"
        label={t('confidence.explain')}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <ConfidenceSheet onClose={() => setSheetOpen(false)} />}
    </View>
  );
}
