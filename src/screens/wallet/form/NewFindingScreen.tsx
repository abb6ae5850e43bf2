import { yupResolver } from '@hookform/resolvers/yup';
import {
  appendPageSuffix,
  findingDetailsSchema,
  type CompressedImage,
  type FindingDetails,
} from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useShowToast } from '../../../context/appContexts';
import { useToday } from '../../../hooks/useClock';
import { useCloseAfterSave } from '../../../hooks/useCloseAfterSave';
import { useLocalMutation } from '../../../hooks/useLocalWrite';
import { DetailsStep } from './DetailsStep';
import { PhotoStep } from './PhotoStep';

type Step = 'photo' | 'details' | 'finished';

export function NewFindingScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const today = useToday();
  const [step, setStep] = useState<Step>('photo');
  const [image, setImage] = useState<CompressedImage>();
  // One id for each page, so that a double tap on Save adds one finding.
  const [draftId, setDraftId] = useState(() => createUuid());
  const [savedTitles, setSavedTitles] = useState<string[]>([]);
  const pageNumber = savedTitles.length + 1;
  const form = useForm<FindingDetails>({
    resolver: yupResolver(findingDetailsSchema),
    defaultValues: { title: '', date: today, note: '' },
  });
  const saving = useLocalMutation(
    ({ findings }, page: { id: string; details: FindingDetails; image: CompressedImage }, now) =>
      findings.addFinding(page.details, page.image, now, page.id),
  );

  useCloseAfterSave(step === 'finished');

  function finishAdding(): void {
    showToast(t('wallet.form.saved'));
    setStep('finished');
  }

  function startNextPage({ title, date }: FindingDetails): void {
    const pageSuffix = t('wallet.form.pageSuffix', { pageNumber: pageNumber + 1 });
    showToast(t('wallet.form.pageSaved', { pageNumber }));
    form.reset({ title: appendPageSuffix(savedTitles[0] ?? title, pageSuffix), date, note: '' });
    setSavedTitles([...savedTitles, title]);
    setDraftId(createUuid());
    setImage(undefined);
    setStep('photo');
  }

  function savePage(pageImage: CompressedImage, onSaved: (details: FindingDetails) => void): void {
    void form.handleSubmit(details =>
      saving.mutate({ id: draftId, details, image: pageImage }, { onSuccess: () => onSaved(details) }),
    )();
  }

  return (
    <>
      {step === 'photo' || !image ? (
        <PhotoStep
          pageNumber={pageNumber}
          previousImage={image}
          onPicked={pickedImage => {
            setImage(pickedImage);
            setStep('details');
          }}
        />
      ) : (
        <DetailsStep
          control={form.control}
          imageData={image.imageData}
          isSaving={form.formState.isSubmitting || saving.isPending || step === 'finished'}
          onReplacePhoto={() => setStep('photo')}
          onSave={() => savePage(image, finishAdding)}
          onSaveAndContinue={() => savePage(image, startNextPage)}
        />
      )}
      <UnsavedChangesGuard hasChanges={image !== undefined && step !== 'finished'} />
    </>
  );
}
