import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SHEET_HEIGHT = 240;

interface Props {
  onDiscard(): void;
  onClose(): void;
}

export function DiscardSheet({ onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('report.discardTitle')}
      height={SHEET_HEIGHT}
      onClose={onClose}
      renderContent={() => <Text color="muted">{t('report.discardDetail')}</Text>}
      renderFooter={(dismiss) => (
        <>
          <Button label={t('report.keepEditing')} onPress={dismiss} />
          <Button variant="destructive" label={t('report.discard')} onPress={onDiscard} />
        </>
      )}
    />
  );
}
