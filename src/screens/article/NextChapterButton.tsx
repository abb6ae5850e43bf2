import type { LibraryItem } from '@sorrel/domain';
import minBy from 'lodash/minBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useContent } from '../../hooks/useContent';
import { useAppNavigation } from '../../navigation/routes';

export function NextChapterButton({ chapter }: { chapter: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const laterChapters = useContent('library')?.filter(
    ({ topic, sortIndex }) => topic === chapter.topic && sortIndex > chapter.sortIndex,
  );
  const nextChapter = minBy(laterChapters, 'sortIndex');

  if (!nextChapter) {
    return <Button icon="check" label={t('article.lastChapter')} onPress={() => navigation.goBack()} />;
  }
  // `replace` keeps the chapter list one Back press away.
  return (
    <Button
      icon="arrow-right"
      label={t('article.nextChapter')}
      onPress={() => navigation.replace('Article', { id: nextChapter.id })}
    />
  );
}
