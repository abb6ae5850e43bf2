import { describe, expect, it } from 'vitest';

import { checkBundle } from './checkBundle';

const BUNDLE = {
  bytecodePath: 'index.hbc',
  sizeBytes: 8_000_000,
  modulePaths: ['/project/index.js', '/project/src/device/clock.ts', '/project/node_modules/a/dev/b.js'],
};

describe('checkBundle', () => {
  it('accepts product code and libraries up to the size limit', () => {
    expect(checkBundle(BUNDLE, '/project')).toEqual([]);
  });

  it.each(['dev/web/index.tsx', 'test/support/memoryDevice.ts', 'src/session/appLock.test.ts'])(
    'reports %s',
    modulePath => {
      const modulePaths = [...BUNDLE.modulePaths, `/project/${modulePath}`];
      expect(checkBundle({ ...BUNDLE, modulePaths }, '/project')).toEqual([
        expect.stringContaining(modulePath),
      ]);
    },
  );

  it('reports a bundle over 8 MB', () => {
    expect(checkBundle({ ...BUNDLE, sizeBytes: 8_000_001 }, '/project')).toEqual([
      expect.stringContaining('the limit is 8000000'),
    ]);
  });

  it('reports a source map whose paths are outside the project root', () => {
    expect(checkBundle(BUNDLE, '/other')).toEqual([expect.stringContaining('does not list index.js')]);
  });
});
