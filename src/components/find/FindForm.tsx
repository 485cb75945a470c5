import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFuelCategory } from '../../domain/grade';
import type { Station } from '../../domain/station';
import { getRecentFind } from '../../domain/submission/limits';
import { FIND_PRODUCTS, type FindProduct } from '../../domain/submission/submission';
import { useStoreValue } from '../../hooks/useAppContext';
import { formatLocality, joinPhrases } from '../../i18n/format';
import { LimitedChoices } from '../report/LimitedChoices';
import { SubmissionForm } from '../report/SubmissionForm';
import { Banner } from '../ui/Banner';

/** "This pump also sells…": names a specialty product that `station` does not list. */
export function FindForm({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const { submissions, submitFind } = useStoreValue('outbox', (state) => state);
  const [openedAtMs] = useState(() => Date.now());
  const [productName, setProductName] = useState<FindProduct['productName'] | null>(null);
  const listedProducts = FIND_PRODUCTS.filter((product) =>
    station.products.some((listed) => listed.productName === product.productName),
  );
  const unlistedProducts = FIND_PRODUCTS.filter((product) => !listedProducts.includes(product));
  return (
    <SubmissionForm
      title={t('find.title')}
      subtitle={joinPhrases(station.name, station.brand, formatLocality(station))}
      onSubmit={productName ? (note) => submitFind({ station, productName, note }) : undefined}
    >
      {listedProducts.length > 0 && (
        <Banner
          isSilent
          tone="accent"
          icon={CircleCheck}
          message={t('find.alreadyListed', {
            products: listedProducts.map((product) => product.productName).join(', '),
          })}
        />
      )}
      <LimitedChoices
        title={t('find.productTitle')}
        footer={t('find.review')}
        choices={unlistedProducts.map((product) => ({
          value: product.productName,
          label: product.productName,
          detail: t(`fuel.category.${getFuelCategory(product.grade)}`),
          recentSubmission: getRecentFind(submissions, station.id, product.productName, openedAtMs),
        }))}
        selected={productName}
        onChange={setProductName}
      />
    </SubmissionForm>
  );
}
