import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Hash from 'lucide-react-native/icons/hash';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Place } from '../../domain/search/places';
import { formatLocality } from '../../i18n/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const KIND_ICONS: Record<Place['kind'], LucideIcon> = {
  state: MapIcon,
  town: Building2,
  neighbourhood: MapPin,
  pincode: Hash,
};

interface Props {
  place: Place;
  /** Defaults to the icon of the place's kind. */
  icon?: LucideIcon;
  onSelect(place: Place): void;
}

export function PlaceRow({ place, icon = KIND_ICONS[place.kind], onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const detail = place.kind === 'state' ? t('search.state') : formatLocality(place);
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${place.name}, ${detail}` : place.name}
      onPress={() => onSelect(place)}
      className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <Icon icon={icon} color="accent" />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="label" className="shrink">
          {place.name}
        </Text>
        <Text variant="secondary" color="muted" className="shrink">
          {detail}
        </Text>
      </View>
    </Pressable>
  );
}
