import type { ReadingLink } from '@sorrel/domain';

import { findViolations, WORDING_RULES } from '../textRules';

const UNIQUE_FIELDS = ['id', 'url'] as const;

function checkUniqueness(link: ReadingLink, precedingLinks: ReadingLink[]): string[] {
  const duplicateFields = UNIQUE_FIELDS.filter(field => precedingLinks.some(other => other[field] === link[field]));
  return duplicateFields.map(field => `duplicate ${field}`);
}

function checkWording({ title, summary }: ReadingLink): string[] {
  return findViolations(`${title}\n${summary}`, WORDING_RULES);
}

/** Returns one message for each violation, prefixed with the link's id. */
export function checkReadingLinks(links: ReadingLink[]): string[] {
  return links.flatMap((link, index) => {
    const messages = [...checkUniqueness(link, links.slice(0, index)), ...checkWording(link)];
    return messages.map(message => `${link.id}: ${message}`);
  });
}
