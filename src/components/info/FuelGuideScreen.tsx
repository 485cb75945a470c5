import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeBadge } from '../station/GradeBadge';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const GROUPS = [
  { category: 'ethanolFree', entries: ['xp100', 'power100', 'speed100'] },
  { category: 'flex', entries: ['e85', 'e100'] },
  { category: 'regular', entries: ['e20', 'premium'] },
] as const;

export function FuelGuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('guide.title')} subtitle={t('guide.intro')}>
      {GROUPS.map(({ category, entries }) => (
        <View key={category} className="gap-2">
          <GradeBadge category={category} label={t(`fuel.category.${category}`)} />
          <Section footer={t(`guide.note.${category}`)}>
            {entries.map((entry) => (
              <Entry
                key={entry}
                title={t(`guide.${entry}.title`)}
                body={t(`guide.${entry}.body`)}
              />
            ))}
          </Section>
        </View>
      ))}
      <Section title={t('guide.mileage.title')}>
        <Entry {...t('guide.mileage.energy', { returnObjects: true })} />
        <Entry {...t('guide.mileage.loss', { returnObjects: true })} />
      </Section>
      <Section title={t('guide.olderVehicles.title')}>
        <Entry {...t('guide.olderVehicles.cutoff', { returnObjects: true })} />
        <Entry {...t('guide.olderVehicles.wear', { returnObjects: true })} />
        <Entry {...t('guide.olderVehicles.mix', { returnObjects: true })} />
      </Section>
      <Button
        variant="tonal"
        icon={Gauge}
        label={t('guide.mileage.compare')}
        onPress={() => router.navigate('/vehicle')}
      />
    </Page>
  );
}

interface EntryProps {
  title: string;
  body: string;
  source?: string;
}

function Entry({ title, body, source }: EntryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 py-3">
      <Text role="heading" variant="name">
        {title}
      </Text>
      <Text variant="secondary" color="muted">
        {body}
      </Text>
      {source && (
        <Text variant="caption" color="muted" className="pt-1">
          {t('guide.source', { source })}
        </Text>
      )}
    </View>
  );
}
