import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Product, Station } from '../../domain/station';
import { getAreaName } from '../../domain/stationArea';
import { useHoursNote } from '../../hooks/useHoursNote';
import { useRiderEvidence } from '../../hooks/useRiderEvidence';
import { joinPhrases } from '../../i18n/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  station: Station;
  product: Product;
  distanceLabel: string | null;
}

/** Another station that a screen suggests, as the content of a button. */
export function SuggestedStation({ station, product, distanceLabel }: Props): ReactElement {
  const hoursNote = useHoursNote(station);
  const evidence = useRiderEvidence(station, product);
  const warning = joinPhrases(
    evidence?.kind === 'unavailable' && evidence.text,
    hoursNote?.isWarning && hoursNote.text,
  );
  return (
    <View className="min-h-12 flex-row items-center gap-1.5">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="button" className="min-w-[65%] flex-1">
            {station.name}
          </Text>
          <Text variant="secondary" color="muted">
            {distanceLabel}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {joinPhrases(product.productName, getAreaName(station) || station.city)}
        </Text>
        {warning !== '' && (
          <Text variant="badge" color="warning">
            {warning}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </View>
  );
}
