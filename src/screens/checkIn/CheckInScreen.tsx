import { isWarningCause, RATINGS, type CheckInAnswer } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { Segments } from '../../components/Segments';
import { useCheckIn } from '../../hooks/useCheckIn';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { AppScreenProps } from '../../navigation/routes';
import { saveCheckInAnswer } from '../../session/checkInActions';
import { CheckInWarningCard } from './CheckInWarningCard';
import { SymptomQuestions } from './SymptomQuestions';
import { WarningDialog } from './WarningDialog';

const RATING_QUESTIONS = ['energy', 'mood'] as const;

/** Each answer is saved as it is given, so leaving at any point loses nothing. */
export function CheckInScreen({ navigation, route }: AppScreenProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation();
  const { checkIn, warning } = useCheckIn();
  const hasWarningSign = warning?.hasWarningSign ?? false;
  const writeAnswer = useLocalWrite(saveCheckInAnswer);
  const [lastQuestion, setLastQuestion] = useState<CheckInAnswer['question']>();
  const ratingOptions = RATINGS.map(value => ({ value, label: t(`checkIn.ratings.${value}`) }));
  const isWarningNew = warning && lastQuestion && isWarningCause(lastQuestion, warning);

  function saveAnswer(answer: CheckInAnswer): void {
    // Only a new cause opens the dialog, so correcting an answer does not.
    const isKnownCause = warning && isWarningCause(answer.question, warning);
    setLastQuestion(isKnownCause ? undefined : answer.question);
    writeAnswer(answer);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('checkIn.title')} />}
      footer={<Button label={t('checkIn.done')} onPress={() => navigation.goBack()} />}
    >
      {isWarningNew && <WarningDialog warning={warning} onClose={() => setLastQuestion(undefined)} />}
      {warning && !isWarningNew && <CheckInWarningCard warning={warning} />}
      <Notice icon="eye-off-outline" message={t('checkIn.notMonitored')} />
      <OptionCard
        role="checkbox"
        icon="thermometer-alert"
        title={t('checkIn.warningSign.title')}
        description={t('checkIn.warningSign.description')}
        isSelected={hasWarningSign}
        onPress={() => saveAnswer({ question: 'hasWarningSign', value: !hasWarningSign })}
      />
      {RATING_QUESTIONS.map(question => (
        <SectionCard key={question} title={t(`checkIn.${question}`)}>
          <Segments
            label={t(`checkIn.${question}`)}
            options={ratingOptions}
            selectedValue={checkIn[question]}
            onSelect={value => saveAnswer({ question, value })}
          />
        </SectionCard>
      ))}
      <SymptomQuestions
        checkIn={checkIn}
        warning={warning}
        includedSideEffect={route.params?.sideEffect}
        onAnswer={saveAnswer}
      />
    </Screen>
  );
}
