import { THERAPY_PHASES, type Profile } from '@sorrel/domain';
import without from 'lodash/without';
import xor from 'lodash/xor';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';
import { THERAPY_ICONS } from '../../../constants/icons';
import { ChoiceList } from './ChoiceList';

export function TherapyStep(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Profile>();
  const [therapyPhase, otherTherapies] = useWatch({ control, name: ['therapyPhase', 'otherTherapies'] });
  const texts = t('vocabulary.therapies', { returnObjects: true });

  // The main therapy has no chip, so it could not be removed from `otherTherapies` by hand.
  useEffect(() => {
    if (otherTherapies.includes(therapyPhase)) {
      setValue('otherTherapies', without(otherTherapies, therapyPhase));
    }
  }, [therapyPhase, otherTherapies, setValue]);

  return (
    <>
      <ChoiceList name="therapyPhase" values={THERAPY_PHASES} icons={THERAPY_ICONS} texts={texts} />
      <SectionHeading title={t('profile.otherTherapies')} />
      <Stack row wrap gap="xs">
        {without(THERAPY_PHASES, therapyPhase, 'aftercare').map(therapy => (
          <Chip
            key={therapy}
            label={texts[therapy].title}
            isSelected={otherTherapies.includes(therapy)}
            onPress={() => setValue('otherTherapies', xor(otherTherapies, [therapy]), { shouldDirty: true })}
          />
        ))}
      </Stack>
    </>
  );
}
