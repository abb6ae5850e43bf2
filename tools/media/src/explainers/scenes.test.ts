import { describe, expect, it } from 'vitest';

import { parseScenes } from './scenes';

describe('parseScenes', () => {
  const markdown = '## First\n\nOne.\n\nTwo.\n\n## Second\n\nThree.';

  it('pairs each section with its diagram', () => {
    expect(parseScenes(markdown, { Second: ['<path/>'], First: ['<rect/>'] })).toEqual([
      { heading: 'First', text: 'One. Two.', layers: ['<rect/>'] },
      { heading: 'Second', text: 'Three.', layers: ['<path/>'] },
    ]);
  });

  it('throws for a section without a diagram', () => {
    expect(() => parseScenes(markdown, { First: ['<rect/>'] })).toThrow('no entry for heading "Second"');
  });
});
