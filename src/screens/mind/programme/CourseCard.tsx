import type { Course, ProgrammeUnit } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useCardStyles } from '../../../components/Card';
import { ContentImage } from '../../../components/ContentImage';
import { Stack } from '../../../components/Stack';
import { AREA_ICONS } from '../../../constants/icons';
import { space } from '../../../constants/theme';
import { UnitRow } from './UnitRow';

export function CourseCard({
  course,
  units,
}: {
  course: Course;
  units: readonly ProgrammeUnit[];
}): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  return (
    <View style={[cardStyles.surface, styles.card]}>
      <ContentImage imageUrl={course.coverUrl} placeholderIcon={AREA_ICONS.mind} style={styles.cover}>
        <Badge label={t('mind.programme.course', { number: course.courseNo })} />
      </ContentImage>
      <Stack gap="xs" style={styles.body}>
        <AppText role="heading" variant="heading">
          {course.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {course.introduction}
        </AppText>
        <View>
          {units.map((unit, index) => (
            <UnitRow
              key={unit.session.id}
              unit={unit}
              isFirst={index === 0}
              isLast={index === units.length - 1}
            />
          ))}
        </View>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', marginTop: space.xs },
  cover: { aspectRatio: 2, justifyContent: 'flex-end', padding: space.sm },
  body: { padding: space.md, paddingBottom: space.xs },
});
