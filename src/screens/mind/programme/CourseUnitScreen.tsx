import type { MindSession } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ContentItemLoader } from '../../../components/ContentItemLoader';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { SuggestionCard } from '../../../components/SuggestionCard';
import { useAppNavigation, type AppScreenProps } from '../../../navigation/routes';
import { MarkdownBody } from '../../article/MarkdownBody';
import { NextUnitNotice } from './NextUnitNotice';
import { UnitHeading } from './UnitHeading';
import { describeUnitPosition } from './unitTexts';
import { UnlockedUnitGuard } from './UnlockedUnitGuard';

function UnitLesson({ session }: { session: MindSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, lesson, suggestion } = session;
  return (
    <Screen
      header={<ScreenHeader title={describeUnitPosition(session, t)} />}
      footer={
        <Button
          icon="headphones"
          label={t('mind.unit.startPractice')}
          onPress={() => navigation.navigate('MindSession', { id })}
        />
      }
    >
      <UnitHeading session={session} />
      <NextUnitNotice sessionId={id} />
      {lesson !== null && (
        <SectionCard title={t('mind.unit.lesson')}>
          <MarkdownBody markdown={lesson} />
        </SectionCard>
      )}
      {suggestion !== null && <SuggestionCard title={t('mind.unit.suggestion')} suggestion={suggestion} />}
    </Screen>
  );
}

export function CourseUnitScreen({ route }: AppScreenProps<'CourseUnit'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="mind-sessions" id={route.params.id} fallbackTitle={t('mind.programme.title')}>
      {session => (
        <UnlockedUnitGuard session={session}>
          <UnitLesson session={session} />
        </UnlockedUnitGuard>
      )}
    </ContentItemLoader>
  );
}
