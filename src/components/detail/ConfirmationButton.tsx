import Check from 'lucide-react-native/icons/check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConfirmedToday } from '../../domain/submission/submission';
import { useStoreValue } from '../../hooks/useAppContext';
import { useSubmitFeedback } from '../../hooks/useSubmitFeedback';
import { Button } from '../ui/Button';
import type { SpecialtyGrade } from '../../domain/grade';
import type { Station } from '../../domain/station';

interface ConfirmationProps {
  station: Station;
  grade: SpecialtyGrade;
}

export function ConfirmationButton({ station, grade }: ConfirmationProps): ReactElement {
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
