import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countNoteCharacters, NOTE_MAX_LENGTH } from '../../domain/submission/submission';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SectionTitle } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  note: string;
  onChange(note: string): void;
}

/** Has no `maxLength`: that counts UTF-16 units, and would cut pasted text without a word. */
export function NoteField({ note, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const characterCount = countNoteCharacters(note);
  const excessCount = characterCount - NOTE_MAX_LENGTH;
  const isTooLong = excessCount > 0;
  const error = isTooLong ? t('report.noteTooLong', { count: excessCount }) : null;
  useAnnouncement(error);
  return (
    <View className="gap-2">
      <SectionTitle title={t('report.noteTitle')} />
      <TextField
        multiline
        textAlignVertical="top"
        aria-label={t('report.noteTitle')}
        placeholder={t('report.notePlaceholder')}
        value={note}
        onChangeText={onChange}
        className={`max-h-40 min-h-24 rounded-card border bg-surface px-4 py-3 ${isTooLong ? 'border-error' : 'border-border'}`}
      />
      <View className="flex-row gap-3 px-1">
        <Text variant="caption" color="error" className="flex-1">
          {error}
        </Text>
        <Text variant="caption" color={isTooLong ? 'error' : 'muted'}>
          {`${characterCount}/${NOTE_MAX_LENGTH}`}
        </Text>
      </View>
    </View>
  );
}
