import { progressCollection, type MindSession } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureCard } from '../../components/PictureCard';
import { AREA_ICONS } from '../../constants/icons';
import { formatClockDuration } from '../../helpers/durationFormats';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/routes';

export function MindSessionCard({ session }: { session: MindSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const positionSec = useRecords(progressCollection)?.find(
    ({ contentId }) => contentId === session.id,
  )?.positionSec;
  return (
    <PictureCard
      title={session.title}
      caption={
        positionSec
          ? t('mind.resumeAt', { position: formatClockDuration(positionSec) })
          : t(`mind.types.${session.type}`)
      }
      minutes={session.minutes}
      imageUrl={session.coverUrl}
      placeholderIcon={AREA_ICONS.mind}
      onPress={() => navigation.navigate('MindSession', { id: session.id })}
    />
  );
}
