import {
  isWarningCause,
  listSymptoms,
  SEVERITIES,
  SEVERITY,
  SIDE_EFFECTS,
  type CheckIn,
  type CheckInAnswer,
  type CheckInWarning,
  type SideEffect,
} from '@sorrel/domain';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import union from 'lodash/union';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCard, ListRow } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { SIDE_EFFECT_ICONS } from '../../constants/icons';
import { useProfile } from '../../hooks/useAccount';

interface SymptomQuestionsProps {
  checkIn: CheckIn;
  /** Its symptoms are listed, so that one carried over from yesterday can be answered again. */
  warning: CheckInWarning | undefined;
  /** Listed first, even if it is not in the profile. */
  includedSideEffect: SideEffect | undefined;
  onAnswer: (answer: CheckInAnswer) => void;
}

export function SymptomQuestions({
  checkIn,
  warning,
  includedSideEffect,
  onAnswer,
}: SymptomQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [addedSideEffects, setAddedSideEffects] = useState<SideEffect[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const listedSideEffects = union(
    compact([includedSideEffect]),
    profile.sideEffects,
    addedSideEffects,
    listSymptoms(checkIn, SEVERITY.none),
    SIDE_EFFECTS.filter(sideEffect => warning && isWarningCause(sideEffect, warning)),
  );
  const otherSideEffects = difference(SIDE_EFFECTS, listedSideEffects);
  const options = SEVERITIES.map(value => ({ value, label: t(`checkIn.severities.${value}`) }));

  function addSideEffect(sideEffect: SideEffect): void {
    setAddedSideEffects([...addedSideEffects, sideEffect]);
    setIsSheetVisible(false);
  }

  return (
    <SectionCard title={t('checkIn.symptoms')}>
      {listedSideEffects.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('checkIn.severityHint')}
        </AppText>
      )}
      {listedSideEffects.map(sideEffect => (
        <Stack key={sideEffect} gap="xs">
          <Stack row gap="xs">
            <Icon name={SIDE_EFFECT_ICONS[sideEffect]} size={20} />
            <AppText variant="bodyStrong">{t(`vocabulary.sideEffects.${sideEffect}.title`)}</AppText>
          </Stack>
          <Segments
            label={t(`vocabulary.sideEffects.${sideEffect}.title`)}
            options={options}
            selectedValue={checkIn.symptoms[sideEffect] ?? null}
            onSelect={value => onAnswer({ question: sideEffect, value })}
          />
        </Stack>
      ))}
      {otherSideEffects.length > 0 && (
        <Button
          variant="link"
          icon="plus"
          label={t('checkIn.addSymptom')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        title={t('checkIn.addSymptom')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListCard>
          {otherSideEffects.map(sideEffect => (
            <ListRow
              key={sideEffect}
              icon={SIDE_EFFECT_ICONS[sideEffect]}
              title={t(`vocabulary.sideEffects.${sideEffect}.title`)}
              description={t(`vocabulary.sideEffects.${sideEffect}.description`)}
              onPress={() => addSideEffect(sideEffect)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </SectionCard>
  );
}
