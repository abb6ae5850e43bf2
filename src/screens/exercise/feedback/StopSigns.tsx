import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CareTeamCallButton } from '../../../components/CareTeamCallButton';
import { HelplineAdvice } from '../../../components/HelplineAdvice';
import { IconText } from '../../../components/IconText';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/routes';

const STOP_SIGNS_ARTICLE_ID = 'movement-when-to-stop';

const STOP_SIGNS = [
  { name: 'pain', icon: 'flash-outline' },
  { name: 'breath', icon: 'lungs' },
  { name: 'heart', icon: 'heart-pulse' },
  { name: 'swelling', icon: 'water-outline' },
  { name: 'wound', icon: 'bandage' },
] as const;

export function StopSigns(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SectionCard title={t('exercise.pain.signsTitle')}>
      <Stack role="list">
        {STOP_SIGNS.map(({ name, icon }) => (
          <IconText key={name} accessible role="listitem" icon={icon} iconColor="urgent">
            {t(`exercise.pain.signs.${name}`)}
          </IconText>
        ))}
      </Stack>
      <CareTeamCallButton variant="urgent" />
      <HelplineAdvice urgency="urgent" showsCrisisLine={false} />
      <Button
        variant="link"
        label={t('exercise.pain.article')}
        onPress={() => navigation.navigate('Article', { id: STOP_SIGNS_ARTICLE_ID })}
      />
    </SectionCard>
  );
}
