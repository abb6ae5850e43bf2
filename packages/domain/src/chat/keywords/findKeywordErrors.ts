import { COMPUTED_GROUPS } from '../vocabulary/computedGroups';
import { WORD_GROUPS } from '../vocabulary/wordGroups';

const TERM = String.raw`(?:\$[a-z_]+|=[a-z]+|[a-z']+|\d+)`;
export const KEYWORD_PATTERN = new RegExp(
  String.raw`^${TERM}(?:(?:[/ -]| \.\.\. | [+&!] | !! )${TERM})*(?: \?)?$`,
  'i',
);
export const WORD_GROUP_NAMES = new Set([...Object.keys(WORD_GROUPS), ...Object.keys(COMPUTED_GROUPS)]);

export function findKeywordErrors(keyword: string): string[] {
  if (!KEYWORD_PATTERN.test(keyword)) {
    return [`keyword "${keyword}" has invalid syntax`];
  }
  return (keyword.match(/\$\w+/g) ?? [])
    .filter(groupName => !WORD_GROUP_NAMES.has(groupName))
    .map(groupName => `keyword "${keyword}" names the unknown word group ${groupName}`);
}
