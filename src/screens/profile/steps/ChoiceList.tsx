import type { Profile } from '@sorrel/domain';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { OptionCard } from '../../../components/OptionCard';
import { Stack } from '../../../components/Stack';
import type { IconName } from '../../../constants/icons';

interface ChoiceListProps<Value extends string | number> {
  /** A list field allows several choices, any other field one. */
  name: 'therapyPhase' | 'fitnessLevel' | 'sideEffects' | 'precautions' | 'diets';
  values: readonly Value[];
  icons: Record<Value, IconName>;
  texts: Record<Value, { title: string; description: string }>;
}

export function ChoiceList<Value extends string | number>({
  name,
  values,
  icons,
  texts,
}: ChoiceListProps<Value>): ReactElement {
  const { field } = useController<Profile, typeof name>({ name });
  const allowsSeveral = Array.isArray(field.value);
  const selectedValues: unknown[] = [field.value].flat();
  return (
    <Stack role={allowsSeveral ? 'group' : 'radiogroup'}>
      {values.map(value => (
        <OptionCard
          key={value}
          role={allowsSeveral ? 'checkbox' : 'radio'}
          icon={icons[value]}
          title={texts[value].title}
          description={texts[value].description}
          isSelected={selectedValues.includes(value)}
          onPress={() => field.onChange(allowsSeveral ? xor(selectedValues, [value]) : value)}
        />
      ))}
    </Stack>
  );
}
