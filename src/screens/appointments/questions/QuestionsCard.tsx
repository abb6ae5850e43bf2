import {
  listAppointmentQuestions,
  listUnassignedQuestions,
  questionCollection,
  type Appointment,
} from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SectionCard } from '../../../components/SectionCard';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useLocalMutation } from '../../../hooks/useLocalWrite';
import { useRecords } from '../../../hooks/useRecords';
import { addQuestion } from '../../../session/questionActions';
import { QuestionEditor } from './QuestionEditor';
import { QuestionRow } from './QuestionRow';

interface QuestionsCardProps {
  /** Null shows the questions that wait for an appointment. */
  appointmentId: string | null;
  appointments: readonly Appointment[];
}

export function QuestionsCard({ appointmentId, appointments }: QuestionsCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  // The id is created when the editor opens, so that a double tap on Save writes one record.
  const [draftId, setDraftId] = useState<string>();
  const { mutate: saveQuestion, isPending: isSaving } = useLocalMutation(addQuestion);
  const allQuestions = useRecords(questionCollection) ?? [];
  const questions = appointmentId
    ? listAppointmentQuestions(appointmentId, allQuestions, appointments, now)
    : listUnassignedQuestions(allQuestions, appointments, now);

  return (
    <SectionCard title={t('appointments.questions.title')}>
      <AppText variant="caption" color="textSecondary">
        {t(appointmentId ? 'appointments.questions.hint' : 'appointments.questions.waitingHint')}
      </AppText>
      {questions.map(question => (
        <QuestionRow key={question.id} question={question} appointmentId={appointmentId} />
      ))}
      {draftId ? (
        <QuestionEditor
          initialText=""
          isSaving={isSaving}
          onSave={text =>
            saveQuestion({ id: draftId, text, appointmentId }, { onSuccess: () => setDraftId(undefined) })
          }
          onCancel={() => setDraftId(undefined)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="plus"
          label={t('appointments.questions.add')}
          onPress={() => setDraftId(createUuid())}
        />
      )}
    </SectionCard>
  );
}
