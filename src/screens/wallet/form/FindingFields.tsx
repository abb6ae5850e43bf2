import { toLocalDate, type FindingDetails } from '@sorrel/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../../../components/ControlledTextField';
import { DateTimeField } from '../../../components/DateTimeField';
import { useToday } from '../../../hooks/useClock';

export function FindingFields({ control }: { control: Control<FindingDetails> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field: dateField } = useController({ control, name: 'date' });
  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label={t('wallet.form.title')}
        placeholder={t('wallet.form.titlePlaceholder')}
        autoComplete="off"
      />
      <DateTimeField
        mode="date"
        label={t('wallet.form.date')}
        value={parseISO(dateField.value)}
        maximumDate={endOfDay(parseISO(today))}
        onChange={date => dateField.onChange(toLocalDate(date))}
      />
      <ControlledTextField
        control={control}
        name="note"
        label={t('wallet.form.note')}
        hint={t('wallet.form.noteHint')}
        multiline
      />
    </>
  );
}
