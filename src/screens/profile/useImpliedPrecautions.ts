import { listImpliedPrecautions, type Precaution, type Profile } from '@sorrel/domain';
import difference from 'lodash/difference';
import union from 'lodash/union';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

/**
 * Ticks the precautions that the chosen therapies and side effects imply, and unticks them again
 * when the user takes such a choice back. Precautions in `savedProfile` are never unticked.
 */
export function useImpliedPrecautions(form: UseFormReturn<Profile>, savedProfile: Profile | null): void {
  useEffect(() => {
    let previouslyImplied: Precaution[] = [];
    return form.subscribe({
      name: ['therapyPhase', 'otherTherapies', 'sideEffects'],
      formState: { values: true },
      callback({ values }) {
        const implied = difference(
          listImpliedPrecautions(savedProfile, values),
          savedProfile?.precautions ?? [],
        );
        const added = difference(implied, previouslyImplied);
        const withdrawn = difference(previouslyImplied, implied);
        previouslyImplied = implied;
        if (added.length > 0 || withdrawn.length > 0) {
          form.setValue('precautions', union(difference(values.precautions, withdrawn), added));
        }
      },
    });
  }, [form, savedProfile]);
}
