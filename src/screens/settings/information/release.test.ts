import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { APP_VERSION, LIBRARIES_BY_LICENCE } from './release';

function readManifest(directory: string) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

describe('the release information', () => {
  it('has the version of package.json', () => {
    expect(APP_VERSION).toBe(readManifest('.').version);
  });

  it('credits every direct dependency of the app under its declared licence', () => {
    const expected = ['.', 'packages/domain']
      .flatMap(directory => Object.keys(readManifest(directory).dependencies))
      .filter(name => !name.startsWith('@sorrel/'))
      .map(name => [name, readManifest(`node_modules/${name}`).license.toLowerCase()]);
    const credited = Object.entries(LIBRARIES_BY_LICENCE).flatMap(([licence, names]) =>
      names.map(name => [name, licence.toLowerCase()]),
    );

    expect(Object.fromEntries(credited)).toEqual(Object.fromEntries(expected));
  });
});
