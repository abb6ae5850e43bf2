import { findCurrentUnit } from '@sorrel/domain';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ContentPending } from '../../../components/ContentPending';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SyncNotice } from '../../../components/SyncNotice';
import { useContent } from '../../../hooks/useContent';
import type { AppScreenProps } from '../../../navigation/routes';
import { CourseCard } from './CourseCard';
import { useProgrammeUnits } from './useProgrammeUnits';

export function ProgrammeScreen({ navigation }: AppScreenProps<'Programme'>): ReactElement {
  const { t } = useTranslation();
  const courses = useContent('courses');
  const units = useProgrammeUnits();
  const currentUnit = units && findCurrentUnit(units);
  return (
    <Screen
      header={<ScreenHeader title={t('mind.programme.title')} />}
      footer={
        currentUnit?.status === 'open' && (
          <Button
            label={t('mind.programme.continue')}
            onPress={() => navigation.navigate('CourseUnit', { id: currentUnit.session.id })}
          />
        )
      }
    >
      <SyncNotice />
      <AppText color="textSecondary">{t('mind.programme.introduction')}</AppText>
      {courses && units ? (
        sortBy(courses, 'courseNo').map(course => (
          <CourseCard
            key={course.id}
            course={course}
            units={units.filter(unit => unit.session.courseNo === course.courseNo)}
          />
        ))
      ) : (
        <ContentPending />
      )}
    </Screen>
  );
}
