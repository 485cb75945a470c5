import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useStoreValue } from '../../hooks/useAppContext';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';
import { TabPage } from '../ui/TabPage';
import { Text } from '../ui/Text';
import { VehicleLink } from '../vehicle/VehicleLink';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';

const ABOUT_LINKS = [
  { icon: BookOpen, labelKey: 'guide.title', href: '/fuel-guide' },
  { icon: Info, labelKey: 'caveats.title', href: '/caveats' },
  { icon: ShieldCheck, labelKey: 'privacy.title', href: '/privacy' },
  { icon: FileText, labelKey: 'notices.title', href: '/notices' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const droppedCount = useStoreValue('feed', (state) => state.droppedCount);
  return (
    <TabPage title={t('tabs.settings')}>
      <ScrollView>
        <View className="gap-4 px-4 pt-1" style={{ paddingBottom: clearance }}>
          <Section>
            <VehicleLink />
          </Section>
          <DataSection />
          <DisplaySection />
          <Section title={t('settings.about')}>
            {ABOUT_LINKS.map(({ icon, labelKey, href }) => (
              <LinkRow
                key={href}
                icon={icon}
                label={t(labelKey)}
                onPress={() => router.navigate(href)}
              />
            ))}
          </Section>
          <View className="items-center">
            <Text variant="secondary" color="muted">
              {t('settings.version', { version: Constants.expoConfig?.version })}
            </Text>
            {droppedCount > 0 && (
              <Text variant="caption" color="muted" className="text-center">
                {t('settings.droppedRecords', { count: droppedCount })}
              </Text>
            )}
          </View>
        </View>
      </ScrollView>
    </TabPage>
  );
}
