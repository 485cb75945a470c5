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
  earlier: Submission | undefined;
}

interface Props<Value> {
  title: string;
  footer: string;
  choices: Choice<Value>[];
  selected: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** Radio buttons. One that would repeat a submission is disabled, and says what became of that. */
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
        ({ value, earlier }) =>
          (earlier?.status === 'failed' || earlier?.status === 'deleted') && (
            <UnsentNotice key={value} submission={earlier} />
          ),
      )}
      <View role="radiogroup" aria-label={title}>
        <Section title={title} footer={footer}>
          {choices.map(({ value, label, detail, earlier }) => {
            // The selected choice has a submission too once the form is submitted and closing.
            const repeated = value === selected ? undefined : earlier;
            return (
              <ChoiceRow
                key={value}
                role="radio"
                label={label}
                detail={repeated ? t(`report.earlier.${repeated.status}`) : detail}
                isChecked={value === selected}
                isDisabled={repeated !== undefined}
                onPress={() => onChange(value)}
              />
            );
          })}
        </Section>
      </View>
    </>
  );
}
