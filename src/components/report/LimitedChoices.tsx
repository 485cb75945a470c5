import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Submission } from '../../domain/submission/submission';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { UnsentNotice } from './UnsentNotice';

interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** The submission of the last 24 hours that this choice would repeat. */
  recentSubmission: Submission | undefined;
}

interface Props<Value> {
  title: string;
  footer: string;
  choices: Choice<Value>[];
  selected: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** Radio buttons. One that would repeat a submission is disabled, and shows its status. */
export function LimitedChoices<Value extends string>({
  title,
  footer,
  choices,
  selected,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {choices.map(
        ({ value, recentSubmission }) =>
          (recentSubmission?.status === 'failed' || recentSubmission?.status === 'deleted') && (
            <UnsentNotice key={value} submission={recentSubmission} />
          ),
      )}
      <View role="radiogroup" aria-label={title}>
        <Section title={title} footer={footer}>
          {choices.map(({ value, label, detail, recentSubmission }) => {
            // The selected choice has a submission too once the form is submitted and closing.
            const blockingSubmission = value === selected ? undefined : recentSubmission;
            return (
              <ChoiceRow
                key={value}
                role="radio"
                label={label}
                detail={
                  blockingSubmission ? t(`report.earlier.${blockingSubmission.status}`) : detail
                }
                isChecked={value === selected}
                isDisabled={blockingSubmission !== undefined}
                onPress={() => onChange(value)}
              />
            );
          })}
        </Section>
      </View>
    </>
  );
}
