import { describe, expect, it } from 'vitest';

import { checkLinking } from './checkLinking';

const LIBRARIES = [
  { packageName: 'realm', codegenName: undefined },
  { packageName: 'react-native-svg', codegenName: 'rnsvg' },
];
const LINKING = {
  platform: 'ios',
  isProjectDetected: true,
  linkedPackageNames: ['realm', 'react-native-svg'],
  generatedPaths: ['rnsvg/rnsvg.h'],
};

describe('checkLinking', () => {
  it('accepts libraries that are linked and generated', () => {
    expect(checkLinking(LIBRARIES, LINKING)).toEqual([]);
  });

  it.each([
    [{ isProjectDetected: false }, 'Autolinking does not detect the ios project'],
    [{ linkedPackageNames: ['react-native-svg'] }, 'realm is not autolinked for ios'],
    [{ generatedPaths: [] }, 'Codegen wrote no ios file for react-native-svg'],
  ])('reports %j', (change, expectedProblem) => {
    expect(checkLinking(LIBRARIES, { ...LINKING, ...change })).toEqual([expectedProblem]);
  });
});
