import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentItemLoader } from '../../components/ContentItemLoader';
import type { AppScreenProps } from '../../navigation/routes';
import { UnlockedUnitGuard } from './programme/UnlockedUnitGuard';
import { SessionPlayer } from './session/SessionPlayer';

export function MindSessionScreen({ route }: AppScreenProps<'MindSession'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="mind-sessions" id={route.params.id} fallbackTitle={t('vocabulary.areas.mind')}>
      {session => {
        const player = <SessionPlayer key={session.id} session={session} />;
        return session.type === 'course_unit' ? (
          <UnlockedUnitGuard session={session}>{player}</UnlockedUnitGuard>
        ) : (
          player
        );
      }}
    </ContentItemLoader>
  );
}
