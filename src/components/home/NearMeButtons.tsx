import type { LucideIcon } from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import type { NearestScope } from '../../hooks/useStationCard';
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
  /** Shows only Near Me's icon, to cover less of the list or of a small map. */
  isCompact: boolean;
  onPress(scope: NearestScope): void;
}

/** Near Me skips stations that list only E20, so a rider who wants those gets a second button. */
export function NearMeButtons({ bottom, isCompact, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isE20Only = useStoreValue('filter', ({ grades }) => grades.join() === 'E20');
  const isE20Ready = useStoreValue('e20', (state) => state.status === 'ready');
  const hasE20Button = isE20Only && isE20Ready;
  return (
    <View pointerEvents="box-none" className="absolute right-4 flex-row gap-2" style={{ bottom }}>
      {hasE20Button && (
        <LocateButton icon={Fuel} label={t('nearMe.anyPump')} onPress={() => onPress('any')} />
      )}
      <LocateButton
        icon={LocateFixed}
        label={t('nearMe.action')}
        isCompact={isCompact || hasE20Button}
        onPress={() => onPress('specialty')}
      />
    </View>
  );
}

interface LocateButtonProps {
  icon: LucideIcon;
  label: string;
  isCompact?: boolean;
  onPress(): void;
}

function LocateButton({ icon, label, isCompact, onPress }: LocateButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLocating = useStoreValue('location', (state) => state.isLocating);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full bg-accent active:opacity-70 ${isCompact ? 'w-14' : 'px-5'}`}
      style={{ ...FLOATING_SHADOW, height: NEAR_ME_BUTTON_HEIGHT }}
    >
      {isLocating ? (
        <ActivityIndicator aria-hidden color={colors['on-accent']} />
      ) : (
        <Icon icon={icon} color="on-accent" size={22} />
      )}
      {!isCompact && (
        <Text variant="button" color="on-accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
