import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product, Station } from '../../domain/station';
import { getRecentReport } from '../../domain/submission/limits';
import { REPORT_REASONS, type ReportReason } from '../../domain/submission/submission';
import { useStoreValue } from '../../hooks/useAppContext';
import { LimitedChoices } from './LimitedChoices';
import { ProductPicker } from './ProductPicker';
import { SubmissionForm } from './SubmissionForm';

export function ReportForm({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const { submissions, submitReport } = useStoreValue('outbox', (state) => state);
  const [openedAtMs] = useState(() => Date.now());
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [product, setProduct] = useState<Product | null>(null);
  return (
    <SubmissionForm
      title={t('report.title')}
      subtitle={station.name}
      onSubmit={reason ? (note) => submitReport({ station, reason, product, note }) : undefined}
    >
      <LimitedChoices
        title={t('report.reasonTitle')}
        footer={t('report.limit')}
        choices={REPORT_REASONS.map((value) => ({
          value,
          label: t(`report.reason.${value}`),
          recentSubmission: getRecentReport(submissions, station.id, value, openedAtMs),
        }))}
        selected={reason}
        onChange={setReason}
      />
      <ProductPicker products={station.products} selected={product} onChange={setProduct} />
    </SubmissionForm>
  );
}
