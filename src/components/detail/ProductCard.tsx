import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getConfidence } from '../../domain/confidence';
import { getFuelCategory, isSpecialty } from '../../domain/grade';
import { needsCallFirst } from '../../domain/riderEvidence';
import type { Product, Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useRiderEvidence } from '../../hooks/useRiderEvidence';
import { formatDate, formatRupees, joinPhrases } from '../../i18n/format';
import { RiderEvidence } from '../report/RiderEvidence';
import { ConfidenceLabel } from '../station/ConfidenceLabel';
import { GradeBadge } from '../station/GradeBadge';
import { Price } from '../station/Price';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  station: Station;
  product: Product;
}

/** A product with its price, its own confidence and what riders say about it. */
export function ProductCard({ station, product }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  const evidence = useRiderEvidence(station, product);
  const { grade, productName, lastVerifiedAt } = product;
  const category = getFuelCategory(grade);
  const gradeNotes = { ethanolFree: t('fuel.noEthanol'), flex: t('fuel.flexOnly'), regular: null };
  const date = formatDate(lastVerifiedAt, i18n.language);
  return (
    <Section>
      <View className="gap-2 py-3.5">
        <View className="flex-row flex-wrap items-start justify-between gap-x-2">
          <View className="min-w-[55%] flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text role="heading" variant="price" className="shrink">
              {productName}
            </Text>
            <GradeBadge
              category={category}
              label={joinPhrases(grade !== productName && grade, gradeNotes[category])}
            />
          </View>
          <Price product={product} size="large" />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
          <ConfidenceLabel
            confidence={getConfidence(lastVerifiedAt, today)}
            notes={[{ text: t('station.verifiedOn', { date }) }]}
          />
          <TankCost product={product} />
        </View>
        {needsCallFirst(product, evidence) && (
          <Banner
            isSilent
            icon={PhoneCall}
            message={t('station.areaWide.title')}
            detail={t('station.areaWide.detail', { brand: station.brand, product: productName })}
          />
        )}
      </View>
      {isSpecialty(grade) && <RiderEvidence station={station} product={{ ...product, grade }} />}
    </Section>
  );
}

/** Shown once the rider has entered the tank's size, and for flex fuel only to a flex-fuel vehicle. */
function TankCost({
  product: { grade, pricePerLitre },
}: {
  product: Product;
}): ReactElement | null {
  const { t } = useTranslation();
  const vehicle = useStoreValue('preferences', (state) => state.vehicle);
  const isUsable = getFuelCategory(grade) !== 'flex' || vehicle.fuelType === 'flex';
  if (pricePerLitre === null || !vehicle.isSizeKnown || !isUsable) return null;
  return (
    <Text variant="caption" color="muted">
      {t('station.tankCost', { cost: formatRupees(pricePerLitre * vehicle.tankLitres) })}
    </Text>
  );
}
