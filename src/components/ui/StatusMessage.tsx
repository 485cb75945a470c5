import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** The empty, error or offline state of a screen. */
export function StatusMessage({ icon, title, detail, children }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-6">
      <IconTile icon={icon} isLarge />
      <View className="gap-1.5">
        <Text role="heading" variant="name" className="text-center">
          {title}
        </Text>
        {detail && (
          <Text variant="secondary" color="muted" className="text-center">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
