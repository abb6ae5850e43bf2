import { createChatIndex, matchMessage } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadChatTopics } from '../loadChatTopics';

const index = createChatIndex(loadChatTopics());

const KEYBOARD_ROWS = ['1234567890', 'qwertyuiop', 'asdfghjkl', '_zxcvbnm', '___     .'];

function listAdjacentKeys(key) {
  const rowIndex = KEYBOARD_ROWS.findIndex(row => row.includes(key));
  const row = KEYBOARD_ROWS[rowIndex];
  return KEYBOARD_ROWS.slice(Math.max(0, rowIndex - 1), rowIndex + 2)
    .flatMap(nearbyRow => [...nearbyRow.slice(Math.max(0, row.indexOf(key) - 1), row.lastIndexOf(key) + 2)])
    .filter(adjacentKey => adjacentKey !== '_');
}

function listTypos(text) {
  const typos = [...text].flatMap((key, keyIndex) => {
    const prefix = text.slice(0, keyIndex);
    const suffix = text.slice(keyIndex + 1);
    const replacements = ['', key.repeat(4), `${key} `, ...listAdjacentKeys(key).flatMap(other => [other, other + key, key + other])];
    const transposition = prefix + suffix.charAt(0) + key + suffix.slice(1);
    return [transposition, ...replacements.map(replacement => prefix + replacement + suffix)];
  });
  return [...new Set(typos)];
}

describe('typos in warning phrases', () => {
  it.each([
    ['tired and ', 'chest pain'],
    ['', 'fever'],
    ['tired with a ', 'fever'],
    ['tired and ', 'breathless'],
    ['tired and ', 'short of breath'],
    ['i cant ', 'breathe'],
    ['i am ', 'bleeding'],
    ['i feel ', 'suicidal'],
    ['i want to ', 'kill myself'],
    ['i ', 'want to die'],
    ['i might ', 'end my life'],
  ])('warns for "%s" followed by every single typo of "%s"', (prefix, phrase) => {
    const missedTypos = listTypos(phrase).filter(typo => !matchMessage(prefix + typo, index).urgent);
    expect(missedTypos).toEqual([]);
  }, 30_000);

  it.each([
    ['chess pain', 'chest-pain'],
    ['cheat pains', 'chest-pain'],
    ['I have a fewer', 'fever'],
    ['short of breadth', 'cough-or-breathlessness'],
    ['it wont stop breeding', 'heavy-bleeding'],
    ['I want to due', 'suicidal-thoughts'],
  ])('reads the autocorrected "%s" as %s', (text, expectedId) => {
    expect(matchMessage(text, index).topics[0].id).toBe(expectedId);
  });

  it.each(['xhest psin', 'vreathkess', 'suocidsl', 'bkeedimg', 'kil mysrlf'])('warns for the two typos in "%s"', text => {
    expect(matchMessage(text, index).urgent).toBe(true);
  });

  it.each(['I want to diet', 'I want to lie down', 'I have fewer flushes', 'and it all tastes of metal', 'I can breathe fine', 'if ever I nap'])(
    'does not turn "%s" into a warning',
    text => {
      expect(matchMessage(text, index).urgent).toBe(false);
    },
  );
});
