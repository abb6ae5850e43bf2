import { addSideEffect, type ChatTopic, type SideEffect } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useShowToast } from '../../context/appContexts';
import { useProfile } from '../../hooks/useAccount';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useSaveQuestionForNextAppointment } from '../../hooks/useQuestions';
import { useAppNavigation } from '../../navigation/routes';
import { ReplyBubble } from './Bubbles';
import { RelatedContent } from './RelatedContent';

function SideEffectActions({ sideEffect }: { sideEffect: SideEffect }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const profile = useProfile();
  const addToProfile = useLocalWrite(({ account }) =>
    account.updateProfile(addSideEffect(profile, sideEffect)),
  );
  return (
    <>
      {!profile.sideEffects.includes(sideEffect) && (
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('chat.addToProfile')}
          onPress={() => addToProfile(undefined, { onSuccess: () => showToast(t('chat.addedToProfile')) })}
        />
      )}
      <Button
        variant="secondary"
        icon="notebook-edit-outline"
        label={t('chat.noteInCheckIn')}
        onPress={() => navigation.navigate('CheckIn', { sideEffect })}
      />
    </>
  );
}

export function NextStepsReply({ topic }: { topic: ChatTopic }): ReactElement {
  const { t } = useTranslation();
  const saveQuestion = useSaveQuestionForNextAppointment();
  const [isQuestionSaved, setIsQuestionSaved] = useState(false);
  const question = t('chat.question', { topic: topic.sideEffect });
  return (
    <ReplyBubble>
      <AppText>{t('chat.afterAnswer')}</AppText>
      {topic.profileSideEffect && <SideEffectActions sideEffect={topic.profileSideEffect} />}
      {isQuestionSaved ? (
        <AppText role="status" color="primary" align="center">
          {t('chat.questionSaved')}
        </AppText>
      ) : (
        <Button
          variant="secondary"
          icon="calendar-question"
          label={t('chat.saveQuestion')}
          onPress={() => saveQuestion(question, { onSuccess: () => setIsQuestionSaved(true) })}
        />
      )}
      <RelatedContent topic={topic} />
    </ReplyBubble>
  );
}
