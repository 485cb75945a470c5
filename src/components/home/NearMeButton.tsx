import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import {
  COMPACT_FONT_SCALE_LIMIT,
  FLOATING_SHADOW,
  NEAR_ME_BUTTON_HEIGHT,
} from '../../theme/dimensions';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  bottom: number;
  /** Shows only the icon, to cover less of the list or of a small map. */
  isCompact: boolean;
  onPress(): void;
}

export function NearMeButton({ bottom, isCompact, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLocating = useStoreValue('location', (state) => state.isLocating);
  return (
    <Pressable
      role="button"
      aria-label={t('nearMe.action')}
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={onPress}
      className={`absolute right-4 flex-row items-center justify-center gap-2 rounded-full bg-accent active:opacity-70 ${isCompact ? 'w-14' : 'px-5'}`}
      style={{ ...FLOATING_SHADOW, bottom, height: NEAR_ME_BUTTON_HEIGHT }}
    >
      {isLocating ? (
        <ActivityIndicator aria-hidden color={colors['on-accent']} />
      ) : (
        <Icon icon={LocateFixed} color="on-accent" size={22} />
      )}
      {!isCompact && (
        <Text variant="button" color="on-accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {t('nearMe.action')}
        </Text>
      )}
    </Pressable>
  );
}
