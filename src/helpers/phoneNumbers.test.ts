import { describe, expect, it } from 'vitest';

import { toDialDigits } from './phoneNumbers';

describe('toDialDigits', () => {
  it.each([
    [' 020 7946 0123 ', '02079460123'],
    ['(020) 7946–0123', '02079460123'],
    ['(0)20 7946 0123', '02079460123'],
    ['+44 20 7946 0123', '+442079460123'],
    ['+44 (0)20 7946 0123', '+442079460123'],
    ['+49-(0)30-1234567', '+49301234567'],
    ['+44.(0)20.7946.0123', '+442079460123'],
    ['0044 (0)20/7946.0123', '00442079460123'],
  ])('dials "%s" as %s', (phoneNumber, expectedDigits) => {
    expect(toDialDigits(phoneNumber)).toBe(expectedDigits);
  });
});
