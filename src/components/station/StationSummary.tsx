import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAgeDays, getConfidence } from '../../domain/confidence';
import { getFuelCategory, isSpecialty } from '../../domain/grade';
import type { Product, Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { formatAge, formatLocality, joinPhrases } from '../../i18n/format';
import { getProductLabel } from '../../i18n/labels';
import { Text } from '../ui/Text';
import { ConfidenceLabel } from './ConfidenceLabel';
import { GradeBadge } from './GradeBadge';
import { Price } from './Price';
import { RiderConfirmationNote } from './RiderConfirmationNote';

interface Props {
  station: Station;
  /** The product whose price and confidence are shown. Its badge comes first. */
  product: Product;
  distanceLabel: string | null;
  /** A word that precedes the brand, such as "Nearest". */
  qualifier?: string;
  /** Spells out "no ethanol" in the badges, in place of the badge for regular petrol. */
  isEthanolStated?: boolean;
}

/** The content shared by list rows, the station card, the trip timeline and saved stations. */
export function StationSummary({
  station,
  product,
  distanceLabel,
  qualifier,
  isEthanolStated,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useStoreValue('clock', (state) => state.today);
  const otherProducts = station.products.filter(
    ({ grade }) => !isEthanolStated || isSpecialty(grade),
  );
  const categoriesByLabel = new Map(
    [product, ...otherProducts].map((listedProduct) => [
      getProductLabel(listedProduct, t),
      getFuelCategory(listedProduct.grade),
    ]),
  );
  // Beside the badge of a better grade, an unnamed price would be read as that grade's.
  const isPriceAmbiguous = product.grade !== station.products[0].grade;
  const age = formatAge(getAgeDays(product.lastVerifiedAt, today), t);

  return (
    <View className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="name" className="min-w-[65%] flex-1">
            {station.name}
          </Text>
          {distanceLabel && <Text variant="emphasis">{distanceLabel}</Text>}
        </View>
        <Text variant="secondary" color="muted">
          {joinPhrases(qualifier, station.brand, formatLocality(station))}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
        <View className="min-w-[55%] flex-1 flex-row flex-wrap gap-1.5">
          {[...categoriesByLabel].map(([label, category]) => (
            <GradeBadge
              key={label}
              category={category}
              label={joinPhrases(
                label,
                isEthanolStated && category === 'ethanolFree' && t('fuel.noEthanol'),
              )}
            />
          ))}
        </View>
        <View className="items-end">
          <Price pricePerLitre={product.pricePerLitre} />
          {isPriceAmbiguous && (
            <Text variant="caption" color="muted">
              {product.productName}
            </Text>
          )}
        </View>
      </View>
      <ConfidenceLabel
        confidence={getConfidence(product.lastVerifiedAt, today)}
        detail={t('confidence.verified', { age })}
      />
      <RiderConfirmationNote product={product} />
    </View>
  );
}
