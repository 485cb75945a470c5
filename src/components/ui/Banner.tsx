import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TONE_CLASSES = { warning: 'bg-warning-tint', accent: 'bg-accent-tint' };

interface Props {
  icon: LucideIcon;
  message: string;
  detail?: string;
  tone?: keyof typeof TONE_CLASSES;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** For a banner that is part of a card's content, not news. */
  isSilent?: boolean;
}

/** A notice that the screen reader announces when it appears. */
export function Banner({
  icon,
  message,
  detail,
  tone = 'warning',
  action,
  onDismiss,
  isSilent,
}: Props): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(isSilent ? null : message);
  return (
    <View className={`flex-row items-center gap-2 rounded-button pl-3 ${TONE_CLASSES[tone]}`}>
      <Icon icon={icon} color={tone} size={16} />
      <View className="flex-1 py-2">
        <Text variant="emphasis" color={tone}>
          {message}
        </Text>
        {detail && (
          <Text variant="secondary" color={tone}>
            {detail}
          </Text>
        )}
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-mb-2 min-h-12 justify-center self-start active:opacity-70"
          >
            <Text variant="emphasis" color={tone} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss ? (
        <IconButton icon={X} color={tone} label={t('common.dismiss')} onPress={onDismiss} />
      ) : (
        <View className="w-1" />
      )}
    </View>
  );
}
