import type { LibraryFormat, LibraryItem, Verdict } from '@sorrel/domain';

import { resolveIconName } from '../../components/Icon';
import type { IconName } from '../../constants/icons';

export const FORMAT_ICONS: Record<LibraryFormat, IconName> = {
  text: 'book-open-variant',
  audio: 'headphones',
  video: 'play-circle-outline',
};

export const VERDICT_STYLES = {
  recommended: { icon: 'check-circle-outline', tone: 'info', color: 'teal' },
  fine_with_care: { icon: 'check', tone: 'info', color: 'teal' },
  ask_your_team: { icon: 'account-question-outline', tone: 'caution', color: 'caution' },
  not_recommended: { icon: 'close-circle-outline', tone: 'caution', color: 'caution' },
} as const satisfies Record<Verdict, unknown>;

export function getArticleIcon({ icon, format }: LibraryItem): IconName {
  return resolveIconName(icon, FORMAT_ICONS[format]);
}
