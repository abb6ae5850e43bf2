import { describe, expect, it } from 'vitest';

import { createChatIndex } from '../chatIndex';
import { matchKeywords } from '../matchKeywords';
import { extractFeatures } from './extractFeatures';

const index = createChatIndex([]);

function listFeatures(text) {
  return extractFeatures(matchKeywords(text, index).message)[0].features;
}

describe('extractFeatures', () => {
  it.each(['swollen calf', 'my thigh has ballooned'])('gives "%s" the same pair of word groups', text => {
    expect(listFeatures(text)).toContain('$leg+$swollen');
  });

  it('replaces a denied term with its denied form', () => {
    expect(listFeatures('no swelling').filter(feature => feature.includes('$swollen'))).toEqual([
      'denied:$swollen',
    ]);
  });

  it('omits a term inside a fixed expression', () => {
    expect(listFeatures('cabin fever')).not.toContain('fever');
  });

  it.each(['rattly', 'rattling'])('gives "%s" the same prefix', text => {
    expect(listFeatures(text)).toContain('ratt-');
  });

  it('denies a term inside a masked phrase', () => {
    expect(listFeatures('my confidence has collapsed')).toContain('denied:collaps');
  });

  it('omits number ranges', () => {
    expect(listFeatures('the 39 bus')).not.toContain('$many_tablets');
  });
});
