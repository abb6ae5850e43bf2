import type { LibraryItem } from '@sorrel/domain';
import type { TFunction } from 'i18next';

/** Returns, for example, "3 min listen" or "Chapter 2 · 2 min read". */
export function formatArticleOverline(
  { format, minutes, topic, sortIndex }: LibraryItem,
  t: TFunction,
): string {
  const duration = t(`article.durations.${format}`, { count: minutes });
  return topic === 'plate' ? `${t('article.chapter', { number: sortIndex })} · ${duration}` : duration;
}
