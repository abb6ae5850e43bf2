import { describe, expect, it } from 'vitest';

import { convertMarkdownToScript } from './articleScript';

describe('convertMarkdownToScript', () => {
  it.each([
    ['a heading', '## Sleep\nRest early.', ['Sleep', 'Rest early.']],
    ['a wrapped paragraph', 'Rest\nearly.', ['Rest early.']],
    ['bold text', 'Rest **early**.', ['Rest early.']],
    ['list items', '- Sip.\n- Rest.\n\n1. Call.', ['Sip.', 'Rest.', 'Call.']],
    ['a caution', '> Call your\n> team.', ['Call your team.']],
  ])('converts %s to plain segments', (_description, markdown, expectedTexts) => {
    expect(convertMarkdownToScript(markdown).map(segment => segment.text)).toEqual(expectedTexts);
  });
});
