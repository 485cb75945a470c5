import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SHEET_HEIGHT = 288;

interface Props {
  title: string;
  detail: string;
  cancelLabel: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. Cancelling is the prominent choice. */
export function ConfirmationSheet({
  title,
  detail,
  cancelLabel,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet
      title={title}
      height={SHEET_HEIGHT}
      onClose={onClose}
      renderContent={() => <Text color="muted">{detail}</Text>}
      renderFooter={(dismiss) => (
        <>
          <Button label={cancelLabel} onPress={dismiss} />
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        </>
      )}
    />
  );
}
