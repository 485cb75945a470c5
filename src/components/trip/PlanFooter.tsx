import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoutePlan } from '../../domain/trip/tripPlan';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function PlanFooter({ plan }: { plan: RoutePlan }): ReactElement {
  const { t } = useTranslation();
  const pumpCount = new Set(plan.pumps.map(({ station }) => station.id)).size;
  return (
    <View className="gap-2 pt-5">
      {pumpCount > 0 && (
        <Section>
          <LinkRow
            icon={Fuel}
            label={t('trip.pumps.title')}
            value={String(pumpCount)}
            onPress={() => router.navigate('/trip-pumps')}
          />
        </Section>
      )}
      <Text variant="caption" color="muted" className="px-1">
        {t('trip.footer')}
      </Text>
      <Text variant="caption" color="muted" className="px-1">
        {t('trip.roads.credit')}
      </Text>
    </View>
  );
}
