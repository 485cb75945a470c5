import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAgeDays, getConfidence } from '../../domain/confidence';
import { findMatchingProduct } from '../../domain/filter';
import type { Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { formatAge, formatDate } from '../../i18n/format';
import { ConfidenceLabel } from '../station/ConfidenceLabel';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ConfidenceSheet } from './ConfidenceSheet';

export function FreshnessSection({ station }: { station: Station }): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  const grades = useStoreValue('filter', (state) => state.grades);
  const [isSheetOpen, setSheetOpen] = useState(false);

  // The same product as on the row or card that opened this screen. The label names it.
  const product =
    findMatchingProduct(station, { grades, hideLow: false }, today) ?? station.products[0];
  const age = formatAge(getAgeDays(product.lastVerifiedAt, today), t);
  const confirmedDate = formatDate(station.sourceConfirmedAt, i18n.language);

  return (
    <>
      <Section title={t('station.freshness')}>
        <View className="gap-1 py-3.5">
          <ConfidenceLabel
            confidence={getConfidence(product.lastVerifiedAt, today)}
            detail={t('confidence.productVerified', { product: product.productName, age })}
          />
          <Text variant="secondary" color="muted">
            {t('station.source', { source: station.sourceName })}
          </Text>
          <Text variant="secondary" color="muted">
            {t('station.lastConfirmed', { date: confirmedDate })}
          </Text>
        </View>
        <LinkRow label={t('confidence.explain')} onPress={() => setSheetOpen(true)} />
      </Section>
      {isSheetOpen && <ConfidenceSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}
