import { describe, expect, it } from 'vitest';

import { checkRows } from './checkRows';

describe('checkRows', () => {
  it('reports a duplicate id once', () => {
    const rows = [{ id: 'a' }, { id: 'b' }, { id: 'a' }, { id: 'a' }];
    expect(checkRows(rows, () => [])).toEqual(['a: duplicate id']);
  });

  it('prefixes each message with the id of its row', () => {
    expect(checkRows([{ id: 'a' }, { id: 'b' }], () => ['invalid'])).toEqual(['a: invalid', 'b: invalid']);
  });
});
