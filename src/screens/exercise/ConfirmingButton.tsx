import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';

interface ConfirmingButtonProps {
  button: Omit<ComponentProps<typeof Button>, 'onPress'>;
  dialog: Omit<ComponentProps<typeof ConfirmationDialog>, 'isVisible' | 'onConfirm' | 'onCancel'>;
  onConfirm: () => void;
}

/** A button that calls `onConfirm` only after the user confirms `dialog`. */
export function ConfirmingButton({ button, dialog, onConfirm }: ConfirmingButtonProps): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm(): void {
    setIsDialogVisible(false);
    onConfirm();
  }

  return (
    <>
      <Button {...button} onPress={() => setIsDialogVisible(true)} />
      {isDialogVisible && (
        <ConfirmationDialog
          {...dialog}
          isVisible
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
