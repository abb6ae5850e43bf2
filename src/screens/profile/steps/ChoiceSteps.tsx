import { ALLERGY_DIETS, EATING_STYLES, FITNESS_LEVELS, PRECAUTIONS, SIDE_EFFECTS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../../../components/SectionHeading';
import { DIET_ICONS, FITNESS_ICONS, PRECAUTION_ICONS, SIDE_EFFECT_ICONS } from '../../../constants/icons';
import { ChoiceList } from './ChoiceList';

export function SideEffectsStep(): ReactElement {
  const { t } = useTranslation();
  const texts = t('vocabulary.sideEffects', { returnObjects: true });
  return <ChoiceList name="sideEffects" values={SIDE_EFFECTS} icons={SIDE_EFFECT_ICONS} texts={texts} />;
}

export function PrecautionsStep(): ReactElement {
  const { t } = useTranslation();
  const texts = t('vocabulary.precautions', { returnObjects: true });
  return <ChoiceList name="precautions" values={PRECAUTIONS} icons={PRECAUTION_ICONS} texts={texts} />;
}

export function FoodStep(): ReactElement {
  const { t } = useTranslation();
  const texts = t('vocabulary.diets', { returnObjects: true });
  return (
    <>
      <ChoiceList name="diets" values={EATING_STYLES} icons={DIET_ICONS} texts={texts} />
      <SectionHeading title={t('profile.allergies')} />
      <ChoiceList name="diets" values={ALLERGY_DIETS} icons={DIET_ICONS} texts={texts} />
    </>
  );
}

export function FitnessStep(): ReactElement {
  const { t } = useTranslation();
  const texts = t('vocabulary.fitnessLevels', { returnObjects: true });
  return <ChoiceList name="fitnessLevel" values={FITNESS_LEVELS} icons={FITNESS_ICONS} texts={texts} />;
}
