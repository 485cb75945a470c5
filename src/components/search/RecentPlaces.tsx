import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Place } from '../../domain/search/places';
import { useStoreValue } from '../../hooks/useAppContext';
import { useShowToast } from '../../hooks/useShowToast';
import { Divided } from '../ui/Divided';
import { Text } from '../ui/Text';
import { PlaceRow } from './PlaceRow';

export function RecentPlaces({ onSelect }: { onSelect(place: Place): void }): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { places, add, clear } = useStoreValue('recentPlaces', (state) => state);
  if (places.length === 0) return null;

  async function clearPlaces(): Promise<void> {
    const undo = { label: t('common.undo'), onPress: () => void add(places) };
    const isCleared = await clear();
    showToast(
      isCleared ? { text: t('search.cleared'), action: undo } : { text: t('search.notCleared') },
    );
  }

  return (
    <View className="rounded-card bg-surface px-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="badge" color="muted" className="shrink">
          {t('search.recent')}
        </Text>
        <Pressable
          role="button"
          aria-label={t('search.clearRecentLabel')}
          onPress={() => void clearPlaces()}
          className="min-h-12 min-w-12 items-end justify-center active:opacity-70"
        >
          <Text variant="emphasis" color="accent">
            {t('search.clearRecent')}
          </Text>
        </Pressable>
      </View>
      <Divided>
        {places.map((place) => (
          <PlaceRow key={place.id} icon={History} place={place} onSelect={onSelect} />
        ))}
      </Divided>
    </View>
  );
}
