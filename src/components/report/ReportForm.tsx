import { usePreventRemove } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  countNoteCharacters,
  NOTE_MAX_LENGTH,
  type ReportReason,
} from '../../domain/submission/submission';
import type { Grade, Station } from '../../domain/station';
import { useStoreValue } from '../../hooks/useAppContext';
import { useSubmitFeedback } from '../../hooks/useSubmitFeedback';
import { navigateBack } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { DiscardSheet } from './DiscardSheet';
import { GradePicker } from './GradePicker';
import { NoteField } from './NoteField';
import { ReasonPicker } from './ReasonPicker';

export function ReportForm({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const showOutcome = useSubmitFeedback();
  const submitReport = useStoreValue('outbox', (state) => state.submitReport);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [grade, setGrade] = useState<Grade | null>(null);
  const [note, setNote] = useState('');
  const [isSubmitting, setSubmitting] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const [isDiscardSheetOpen, setDiscardSheetOpen] = useState(false);

  const trimmedNote = note.trim();
  const allowRemoval = usePreventRemove(trimmedNote !== '' && !isLeaving, () =>
    setDiscardSheetOpen(true),
  );

  function leaveForm(): void {
    setLeaving(true);
    allowRemoval();
    navigateBack();
  }

  async function submitForm(selectedReason: ReportReason): Promise<void> {
    setSubmitting(true);
    const report = { station, reason: selectedReason, grade, note: trimmedNote || null };
    if (showOutcome(await submitReport(report))) leaveForm();
    else setSubmitting(false);
  }

  const isValid = reason !== null && countNoteCharacters(note) <= NOTE_MAX_LENGTH;
  return (
    <Page title={t('report.title')} subtitle={station.name}>
      <ReasonPicker stationId={station.id} reason={reason} onChange={setReason} />
      <GradePicker products={station.products} grade={grade} onChange={setGrade} />
      <NoteField note={note} onChange={setNote} />
      <View className="gap-2">
        <Button
          label={t('report.submit')}
          isBusy={isSubmitting}
          onPress={isValid ? () => void submitForm(reason) : undefined}
        />
        <Text variant="caption" color="muted" className="text-center">
          {t('report.privacy')}
        </Text>
      </View>
      {isDiscardSheetOpen && (
        <DiscardSheet onDiscard={leaveForm} onClose={() => setDiscardSheetOpen(false)} />
      )}
    </Page>
  );
}
