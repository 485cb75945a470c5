import Check from 'lucide-react-native/icons/check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFuelCategory, isSpecialty, type SpecialtyGrade } from '../../domain/grade';
import { isConfirmedToday } from '../../domain/submission/submission';
import type { Product, Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useSubmitFeedback } from '../../hooks/useSubmitFeedback';
import { formatDate } from '../../i18n/format';
import { CATEGORY_STYLES, GradeBadge } from '../station/GradeBadge';
import { Price } from '../station/Price';
import { RiderConfirmationNote } from '../station/RiderConfirmationNote';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  station: Station;
  product: Product;
}

export function ProductRow({ station, product }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { grade } = product;
  const category = getFuelCategory(grade);
  return (
    <View className="gap-2.5 py-3">
      <View className="flex-row items-start gap-2">
        <View className="min-w-14">
          <GradeBadge category={category} label={grade} />
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="button" className="shrink">
              {product.productName}
            </Text>
            <Price pricePerLitre={product.pricePerLitre} />
          </View>
          {category !== 'regular' && (
            <Text variant="badge" color={CATEGORY_STYLES[category].color}>
              {t(`fuel.category.${category}`)}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {t('station.verifiedOn', { date: formatDate(product.lastVerifiedAt, i18n.language) })}
          </Text>
        </View>
      </View>
      <RiderConfirmationNote product={product} />
      {isSpecialty(grade) && <ConfirmationButton station={station} grade={grade} />}
    </View>
  );
}

interface ConfirmationProps {
  station: Station;
  grade: SpecialtyGrade;
}

function ConfirmationButton({ station, grade }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const showOutcome = useSubmitFeedback();
  const today = useStoreValue('clock', (state) => state.today);
  const submitConfirmation = useStoreValue('outbox', (state) => state.submitConfirmation);
  const isConfirmed = useStoreValue('outbox', (state) =>
    isConfirmedToday(state.submissions, station.id, grade, today),
  );
  if (isConfirmed) return <Button icon={Check} label={t('confirmation.done')} />;
  return (
    <Button
      variant="tonal"
      icon={ThumbsUp}
      label={t('confirmation.action')}
      accessibilityLabel={`${t('confirmation.action')}: ${grade}`}
      onPress={() => void submitConfirmation({ station, grade }).then(showOutcome)}
    />
  );
}
