import orderBy from 'lodash/orderBy';

import { MAX_FINDING_TITLE_LENGTH, type Finding } from './finding';

/** Latest date first. Within a date, in the order added, so that the pages of a letter stay in sequence. */
export function sortFindings<Item extends Pick<Finding, 'date' | 'createdAt'>>(
  findings: readonly Item[],
): Item[] {
  return orderBy(findings, ['date', 'createdAt'], ['desc', 'asc']);
}

/** Shortens `title` by whole code points where `pageSuffix` would take it past the length limit. */
export function appendPageSuffix(title: string, pageSuffix: string): string {
  const codePoints = Array.from(title);
  while (codePoints.join('').length + pageSuffix.length > MAX_FINDING_TITLE_LENGTH) {
    codePoints.pop();
  }
  return codePoints.join('') + pageSuffix;
}
