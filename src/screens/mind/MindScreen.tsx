import { filterMindSessions, MIND_FILTERS, type MindFilter } from '@sorrel/domain';
import compact from 'lodash/compact';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { ContentPending } from '../../components/ContentPending';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCard, ListRow } from '../../components/ListRow';
import { MediaDownloadButton } from '../../components/MediaDownloadButton';
import { PictureGrid } from '../../components/PictureGrid';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { AREA_ICONS } from '../../constants/icons';
import { useDayProfile } from '../../hooks/useDayProfile';
import { useContent } from '../../hooks/useContent';
import { useFavouriteIds } from '../../hooks/useFavourites';
import { useMediaDownload } from '../../hooks/useMediaDownload';
import { useAppNavigation } from '../../navigation/routes';
import { MindSessionCard } from './MindSessionCard';
import { ProgrammeCard } from './programme/ProgrammeCard';

function NoSessions({ filter, onReset }: { filter: MindFilter; onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  const isFavourites = filter === 'favourites';
  return (
    <EmptyState
      icon={isFavourites ? 'heart-outline' : AREA_ICONS.mind}
      title={t('mind.empty.title')}
      message={t(isFavourites ? 'mind.empty.favourites' : 'mind.empty.other')}
    >
      <Button variant="secondary" label={t('mind.empty.showAll')} onPress={onReset} />
    </EmptyState>
  );
}

export function MindScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useDayProfile();
  const favouriteIds = useFavouriteIds();
  const sessions = useContent('mind-sessions');
  const [filter, setFilter] = useState<MindFilter>('all');
  const matches = useMemo(
    () => filterMindSessions(sessions ?? [], filter, profile, favouriteIds),
    [sessions, filter, profile, favouriteIds],
  );

  const listHeader = (
    <>
      <ProgrammeCard />
      <ListCard>
        <ListRow
          icon="weather-windy"
          title={t('mind.pacer.title')}
          description={t('mind.pacer.description')}
          onPress={() => navigation.navigate('BreathingPacer')}
        />
      </ListCard>
      <ChipRow>
        {MIND_FILTERS.map(value => (
          <Chip
            key={value}
            label={t(`mind.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value === filter ? 'all' : value)}
          />
        ))}
      </ChipRow>
    </>
  );
  const audioUrls = compact(matches.map(session => session.audioUrl));
  const download = useMediaDownload(audioUrls);
  const listFooter = audioUrls.length > 0 && (
    <MediaDownloadButton
      download={download}
      label={t('mind.download.label')}
      successMessage={t('mind.download.success')}
      failureMessage={t('mind.download.failure')}
    />
  );

  return (
    <Screen
      hasOwnScrolling
      header={
        <TabHeader
          overline={t('mind.overline')}
          title={t('vocabulary.areas.mind')}
          action={
            <IconButton
              icon="book-open-page-variant-outline"
              label={t('mind.openArticles')}
              onPress={() => navigation.navigate('Library', { topic: 'feelings' })}
            />
          }
        />
      }
    >
      <PictureGrid
        items={matches}
        header={listHeader}
        footer={listFooter}
        emptyState={
          sessions ? <NoSessions filter={filter} onReset={() => setFilter('all')} /> : <ContentPending />
        }
        renderCard={session => <MindSessionCard session={session} />}
      />
    </Screen>
  );
}
