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

type FormatPageSuffix = (pageNumber: number) => string;

/** `appendPageSuffix` can shorten a long title, so the characters that a suffix may replace are not compared. */
const COMPARED_TITLE_LENGTH = MAX_FINDING_TITLE_LENGTH - 20;

function getLetterTitle(title: string, formatPageSuffix: FormatPageSuffix): string {
  const lastNumber = title.match(/\d+/g)?.at(-1);
  const pageSuffix = lastNumber && formatPageSuffix(Number(lastNumber));
  // A first page that the user numbered gives each later page two suffixes.
  return pageSuffix && title.endsWith(pageSuffix)
    ? getLetterTitle(title.slice(0, -pageSuffix.length), formatPageSuffix)
    : title.slice(0, COMPARED_TITLE_LENGTH);
}

/** True when two findings have the same date, and the same title apart from a page suffix. */
export function isSameLetter(
  first: Pick<Finding, 'title' | 'date'>,
  second: Pick<Finding, 'title' | 'date'>,
  formatPageSuffix: FormatPageSuffix,
): boolean {
  return (
    first.date === second.date &&
    getLetterTitle(first.title, formatPageSuffix) === getLetterTitle(second.title, formatPageSuffix)
  );
}
