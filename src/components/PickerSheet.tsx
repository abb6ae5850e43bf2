import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '../device/datePicker';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface PickerSheetProps extends DatePickerProps {
  renderPicker: (value: Date, setValue: (value: Date) => void) => ReactElement;
}

/** Makes an inline date or time picker modal. It holds the draft value until the user confirms it. */
export function PickerSheet({
  title,
  initialValue,
  onConfirm,
  onDismiss,
  renderPicker,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('calendar.done')} onPress={() => onConfirm(value)} />}
    >
      {renderPicker(value, setValue)}
    </BottomSheet>
  );
}
