import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { foldText } from '../domain/text';
import type { NumberLimits } from '../domain/vehicle/vehicle';
import { useAnnouncement } from './useAnnouncement';

interface Options {
  /** The current value, formatted. */
  text: string;
  limits: NumberLimits;
  onChange(value: number): void;
  /** Returns a function that restores the state of the moment of the call. */
  createRestorer(): () => void;
}

export interface NumberInput {
  fieldProps: Omit<TextInputProps, 'style'>;
  error: string | null;
  discardDraft(): void;
}

interface Draft {
  text: string;
  isEditing: boolean;
  restore(): void;
}

/** Accepts a decimal comma and Devanagari digits, which some keypads type. NaN for other text. */
function parseDecimal(text: string): number {
  const digits = text.trim().split(/[.,]/).map(foldText).join('.');
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(digits) ? Number(digits) : NaN;
}

/**
 * Applies each valid value as it is typed, so that leaving the screen loses nothing. Invalid text
 * restores the state from before the edit: "130" must not leave its valid prefix "13" behind.
 */
export function useNumberInput({ text, limits, onChange, createRestorer }: Options): NumberInput {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Draft | null>(null);
  const isValid = (value: number): boolean => value >= limits.min && value <= limits.max;

  function changeText(nextText: string): void {
    const restore = draft?.restore ?? createRestorer();
    setDraft({ text: nextText, isEditing: true, restore });
    const value = parseDecimal(nextText);
    if (isValid(value)) onChange(value);
    else restore();
  }

  function endEditing(): void {
    const isInvalid = draft && draft.text !== '' && !isValid(parseDecimal(draft.text));
    setDraft(isInvalid ? { ...draft, isEditing: false } : null);
  }

  const draftValue = parseDecimal(draft?.text ?? '');
  const isIncomplete = draft?.isEditing && (draft.text === '' || draftValue < limits.min);
  const hasError = draft !== null && !isValid(draftValue) && !isIncomplete;
  const error = hasError ? t('vehicle.invalidNumber', { ...limits }) : null;
  useAnnouncement(error);

  return {
    fieldProps: {
      value: draft?.text ?? text,
      inputMode: 'decimal',
      enterKeyHint: 'done',
      selectTextOnFocus: true,
      onChangeText: changeText,
      onBlur: endEditing,
    },
    error,
    discardDraft: () => setDraft(null),
  };
}
