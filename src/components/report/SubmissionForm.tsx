import { usePreventRemove } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countNoteCharacters, NOTE_MAX_LENGTH } from '../../domain/submission/submission';
import { useSubmitFeedback } from '../../hooks/useSubmitFeedback';
import type { SubmitResult } from '../../store/outboxStore';
import { navigateBack } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { NoteField } from './NoteField';

interface Props {
  title: string;
  subtitle: string;
  /** Undefined until the fields in `children` are complete. */
  onSubmit?(note: string): Promise<SubmitResult>;
  children: ReactNode;
}

/** A form that ends with an optional note and Submit. It asks before a typed note is lost. */
export function SubmissionForm({ title, subtitle, onSubmit, children }: Props): ReactElement {
  const { t } = useTranslation();
  const showResult = useSubmitFeedback();
  const [note, setNote] = useState('');
  const [isSubmitting, setSubmitting] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const [isDiscardSheetOpen, setDiscardSheetOpen] = useState(false);

  const allowRemoval = usePreventRemove(note.trim() !== '' && !isLeaving, () =>
    setDiscardSheetOpen(true),
  );

  function leaveForm(): void {
    setLeaving(true);
    allowRemoval();
    navigateBack();
  }

  async function awaitResult(pendingResult: Promise<SubmitResult>): Promise<void> {
    setSubmitting(true);
    const result = await pendingResult;
    showResult(result);
    if (result.localId) leaveForm();
    else setSubmitting(false);
  }

  const isNoteValid = countNoteCharacters(note) <= NOTE_MAX_LENGTH;
  return (
    <Page title={title} subtitle={subtitle}>
      {children}
      <NoteField note={note} onChange={setNote} />
      <View className="gap-2">
        <Button
          label={t('report.submit')}
          isBusy={isSubmitting}
          onPress={onSubmit && isNoteValid ? () => void awaitResult(onSubmit(note)) : undefined}
        />
        <Text variant="caption" color="muted" className="text-center">
          {t('report.privacy')}
        </Text>
      </View>
      {isDiscardSheetOpen && (
        <ConfirmationSheet
          title={t('report.discardTitle')}
          detail={t('report.discardDetail')}
          cancelLabel={t('report.keepEditing')}
          confirmLabel={t('report.discard')}
          onConfirm={leaveForm}
          onClose={() => setDiscardSheetOpen(false)}
        />
      )}
    </Page>
  );
}
