import { TabList, Tabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Fuel from 'lucide-react-native/icons/fuel';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { FLOATING_SHADOW, TAB_PILL_HEIGHT, TAB_PILL_MARGIN } from '../../theme/dimensions';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TABS = [
  { name: 'stations', href: '/', icon: Fuel },
  { name: 'trip', href: '/trip', icon: Route },
  { name: 'saved', href: '/saved', icon: Bookmark },
  { name: 'settings', href: '/settings', icon: Settings },
] as const;

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useTabBarLayout();
  return (
    <Tabs>
      <TabSlot style={{ flex: 1 }} />
      <View
        role="tablist"
        className="absolute flex-row rounded-full border border-border bg-surface p-1"
        style={{
          ...FLOATING_SHADOW,
          bottom,
          left: TAB_PILL_MARGIN,
          right: TAB_PILL_MARGIN,
          height: TAB_PILL_HEIGHT,
        }}
      >
        {TABS.map(({ name, icon }) => (
          <TabTrigger key={name} name={name} asChild>
            <TabButton icon={icon} label={t(`tabs.${name}`)} />
          </TabTrigger>
        ))}
      </View>
      {/* TabList declares the routes. The visible bar is separate because it takes class names. */}
      <TabList style={{ display: 'none' }}>
        {TABS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
    </Tabs>
  );
}

interface TabButtonProps extends TabTriggerSlotProps {
  icon: LucideIcon;
  label: string;
}

function TabButton({ icon, label, isFocused, onPress }: TabButtonProps): ReactElement {
  const color = isFocused ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      className={`flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-70 ${isFocused ? 'bg-accent-tint' : 'bg-surface'}`}
    >
      <Icon icon={icon} color={color} />
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}
