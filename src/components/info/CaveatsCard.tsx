import Info from 'lucide-react-native/icons/info';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InfoRow } from '../ui/InfoRow';

const CAVEATS = [
  { key: 'confirm', icon: PhoneCall },
  { key: 'unofficial', icon: Info },
  { key: 'private', icon: ShieldCheck },
] as const;

export function CaveatsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-5 rounded-card bg-surface p-5">
      {CAVEATS.map(({ key, icon }) => (
        <InfoRow
          key={key}
          icon={icon}
          title={t(`caveats.${key}.title`)}
          body={t(`caveats.${key}.body`)}
        />
      ))}
    </View>
  );
}
