import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json' with { type: 'json' };
import type { LibraryItem } from '@sorrel/domain';

import { checkRows } from '../checkRows';
import { checkStoragePeriods } from '../storageAdvice';
import { findViolations, MARKDOWN_RULES, WORDING_RULES } from '../textRules';

const SOURCE_PATTERN = /^[^:]+: .+[.?!] https:\/\/[^\s/]+\.\S+$/;

function checkIcon({ icon }: LibraryItem): string[] {
  return Object.hasOwn(glyphMap, icon) ? [] : [`icon "${icon}" is not a Material Design Icons glyph`];
}

function checkSources({ sources }: LibraryItem): string[] {
  return sources
    .filter(source => !SOURCE_PATTERN.test(source))
    .map(source => `source "${source}" must have the format "Publisher: Title. https://address"`);
}

function checkTopicFields({ topic, suggestion, verdict }: LibraryItem): string[] {
  if (topic === 'plate' && !suggestion) {
    return ['suggestion is required for topic "plate"'];
  }
  if ((topic === 'diets' || topic === 'supplements') && !verdict) {
    return [`verdict is required for topic "${topic}"`];
  }
  return [];
}

function checkMarkdown({ body }: LibraryItem): string[] {
  return findViolations(body ?? '', MARKDOWN_RULES);
}

/** Sources are excluded because their titles are quotations. */
function checkWording({ title, summary, keyPoints, body, suggestion }: LibraryItem): string[] {
  const text = [title, summary, ...keyPoints, body, suggestion].join('\n');
  return [...findViolations(text, WORDING_RULES), ...checkStoragePeriods(text)];
}

const ITEM_CHECKS = [checkIcon, checkSources, checkTopicFields, checkMarkdown, checkWording];

/** Returns one message for each violation, prefixed with the item's id. */
export function checkLibraryItems(items: LibraryItem[]): string[] {
  return checkRows(items, item => ITEM_CHECKS.flatMap(checkItem => checkItem(item)));
}
