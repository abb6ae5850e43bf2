import { describe, expect, it } from 'vitest';

import { parseMarkdown } from './parseMarkdown';

const createSpan = (text: string, isStrong = false) => ({ text, isStrong });

describe('parseMarkdown', () => {
  it('parses a heading', () => {
    expect(parseMarkdown('## What helps')).toEqual([{ type: 'heading', text: 'What helps' }]);
  });

  it('marks bold text in a paragraph', () => {
    expect(parseMarkdown('Sip **often**')).toEqual([
      { type: 'paragraph', spans: [createSpan('Sip '), createSpan('often', true)] },
    ]);
  });

  it('parses an ordered list', () => {
    expect(parseMarkdown('1. Wash\n2. Dry')).toEqual([
      { type: 'list', isOrdered: true, items: [[createSpan('Wash')], [createSpan('Dry')]] },
    ]);
  });

  it('parses a block quote as a caution and keeps its paragraphs apart', () => {
    expect(parseMarkdown('> Call **now**.\n>\n> Do not wait.')).toEqual([
      { type: 'caution', text: 'Call now.\n\nDo not wait.' },
    ]);
  });

  it.each([
    ['a soft line break', 'one\ntwo', 'one two'],
    ['special characters', `St John's wort & "tea" < 2`, `St John's wort & "tea" < 2`],
    ['a link', '[NHS](https://www.nhs.uk)', 'NHS'],
    ['HTML', '<div>text</div>', '<div>text</div>'],
  ])('reduces %s to plain text', (_description, markdown, expected) => {
    expect(parseMarkdown(markdown)).toEqual([{ type: 'paragraph', spans: [createSpan(expected)] }]);
  });
});
