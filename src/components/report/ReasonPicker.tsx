import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  isReportLimited,
  REPORT_REASONS,
  type ReportReason,
} from '../../domain/submission/submission';
import { useStores } from '../../hooks/useAppContext';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';

interface Props {
  stationId: string;
  reason: ReportReason | null;
  onChange(reason: ReportReason): void;
}

export function ReasonPicker({ stationId, reason, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useStores();
  const [limitedReasons] = useState(() =>
    REPORT_REASONS.filter((option) =>
      isReportLimited(outbox.getState().submissions, stationId, option, Date.now()),
    ),
  );
  return (
    <View role="radiogroup" aria-label={t('report.reasonTitle')}>
      <Section title={t('report.reasonTitle')} footer={t('report.limit')}>
        {REPORT_REASONS.map((option) => {
          const isLimited = limitedReasons.includes(option);
          return (
            <ChoiceRow
              key={option}
              role="radio"
              label={t(`report.reason.${option}`)}
              detail={isLimited ? t('report.alreadyReported') : undefined}
              isChecked={option === reason}
              isDisabled={isLimited}
              onPress={() => onChange(option)}
            />
          );
        })}
      </Section>
    </View>
  );
}
