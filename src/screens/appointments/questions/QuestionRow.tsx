import type { Question } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { useLocalMutation, useLocalWrite } from '../../../hooks/useLocalWrite';
import { deleteQuestion, updateQuestion } from '../../../session/questionActions';
import { QuestionEditor } from './QuestionEditor';

interface QuestionRowProps {
  question: Question;
  /** The appointment on screen. Ticking a waiting question assigns it there, so it stays in view. */
  appointmentId: string | null;
}

export function QuestionRow({ question, appointmentId }: QuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'viewing' | 'editing' | 'confirmingDeletion'>('viewing');
  const { mutate: saveQuestion, isPending: isSaving } = useLocalMutation(updateQuestion);
  const removeQuestion = useLocalWrite(deleteQuestion);

  if (mode === 'viewing') {
    return (
      <Stack row gap="xs">
        <Stack fill>
          <Checkbox
            label={question.text}
            isChecked={question.isAnswered}
            onChange={isAnswered => saveQuestion({ ...question, isAnswered, appointmentId })}
          />
        </Stack>
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={t('appointments.questions.edit', { text: question.text })}
          onPress={() => setMode('editing')}
        />
      </Stack>
    );
  }
  return (
    <Stack gap="xs">
      <QuestionEditor
        initialText={question.text}
        isSaving={isSaving}
        onSave={text => saveQuestion({ ...question, text }, { onSuccess: () => setMode('viewing') })}
        onCancel={() => setMode('viewing')}
      />
      <Button
        variant="link"
        icon="trash-can-outline"
        label={t('appointments.questions.delete')}
        onPress={() => setMode('confirmingDeletion')}
      />
      <ConfirmationDialog
        isVisible={mode === 'confirmingDeletion'}
        isDestructive
        icon="trash-can-outline"
        title={t('appointments.questions.deleteTitle')}
        message={question.text}
        confirmLabel={t('appointments.delete.confirm')}
        onConfirm={() => removeQuestion(question)}
        onCancel={() => setMode('editing')}
      />
    </Stack>
  );
}
