import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeBadge } from '../station/GradeBadge';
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
              <View key={entry} className="gap-0.5 py-3">
                <Text role="heading" variant="name">
                  {t(`guide.${entry}.title`)}
                </Text>
                <Text variant="secondary" color="muted">
                  {t(`guide.${entry}.body`)}
                </Text>
              </View>
            ))}
          </Section>
        </View>
      ))}
    </Page>
  );
}
