import { describe, expect, it } from 'vitest';

import { checkProjects } from './checkProjects';
import { readProjects } from './readProjects';

const projects = readProjects();

describe('checkProjects', () => {
  it('accepts the committed projects', () => {
    expect(checkProjects(projects)).toEqual([]);
  });

  it.each([
    ['malformed XML', { xmlSources: { 'a.plist': '<dict><key></dict>' } }, 'a.plist:1'],
    ['another root component', { appName: 'Other' }, 'does not name the root component "Other"'],
    ['a missing file', { xcodeFiles: [{ filePath: 'a.swift', exists: false }] }, 'missing file a.swift'],
    ['another version', { appVersion: '0.0.1' }, 'package.json has version 0.0.1'],
    ['a font outside the Xcode project', { fontFileNames: ['New.ttf'] }, 'Xcode project lacks New.ttf'],
    ['a font outside Info.plist', { infoPlist: {} }, 'Info.plist lacks MaterialDesignIcons.ttf'],
  ])('reports %s', (_title, change, expectedProblem) => {
    expect(checkProjects({ ...projects, ...change })).toContainEqual(
      expect.stringContaining(expectedProblem),
    );
  });
});
