import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { SavedStation } from '../../domain/savedStation';
import { formatAddress, formatLocality, joinPhrases } from '../../i18n/format';
import { BrandTile } from '../station/BrandTile';
import { ContactButtons } from '../station/ContactButtons';
import { Text } from '../ui/Text';

interface Props {
  saved: SavedStation;
  /** A control beside the name. */
  action?: ReactNode;
}

/** What a bookmark itself holds, for a station that is not in the data on this phone. */
export function SavedContact({ saved, action }: Props): ReactElement {
  const station = saved.contact && { ...saved, ...saved.contact };
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <BrandTile brand={saved.brand} />
        <Text variant="name" className="flex-1">
          {saved.name}
        </Text>
        {action}
      </View>
      <Text variant="secondary" color="muted">
        {joinPhrases(saved.brand, station ? formatAddress(station) : formatLocality(saved))}
      </Text>
      {station && <ContactButtons station={station} />}
    </View>
  );
}
