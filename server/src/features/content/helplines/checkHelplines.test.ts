import { helplineSchema } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { checkHelplines } from './checkHelplines';
import { loadHelplines } from './loadHelplines';

const helplines = loadHelplines();
const britishHelpline = helplines.find(helpline => helpline.id === 'GB');
const otherHelplines = helplines.filter(helpline => helpline.id !== 'GB');

describe('checkHelplines', () => {
  it('accepts the shipped helplines', () => {
    expect(checkHelplines(helplines)).toEqual([]);
  });

  it('rejects a missing country', () => {
    expect(checkHelplines(otherHelplines)).toEqual(['GB: helpline is missing']);
  });

  it('rejects a duplicate country', () => {
    expect(checkHelplines([...helplines, britishHelpline])).toEqual(['GB: duplicate id']);
  });

  it('rejects a crisis number entered as the emergency number', () => {
    const changedHelpline = { ...britishHelpline, emergencyNumber: '116 123' };
    expect(checkHelplines([...otherHelplines, changedHelpline])).toEqual(['GB: emergencyNumber must have 2 or 3 digits']);
  });
});

describe('helplineSchema', () => {
  it('rejects an unquoted number, which has lost its leading zeros', () => {
    expect(helplineSchema.isValidSync({ ...britishHelpline, emergencyNumber: 0 })).toBe(false);
  });
});
