import path from 'node:path';

import { parseFile } from 'music-metadata';
import { describe, expect, it } from 'vitest';

import { CONTENT_DIRECTORY } from '../contentFiles';
import { loadCourses } from '../courses/loadCourses';
import { loadMindSessions } from './loadMindSessions';

const sessions = loadMindSessions();

describe('shipped mind media', () => {
  it('has audio for the current script of every session', () => {
    expect(sessions.filter(session => session.audioUrl === null).map(session => session.id)).toEqual([]);
  });

  it('has a cover for every session and course', () => {
    const items = [...sessions, ...loadCourses()];

    expect(items.filter(item => item.coverUrl === null).map(item => item.id)).toEqual([]);
  });

  it('has audio files that last durationSec', async () => {
    for (const { id, audioUrl, durationSec } of sessions) {
      const { format } = await parseFile(path.join(CONTENT_DIRECTORY, audioUrl!));

      expect(Math.abs(format.duration! - durationSec!), id).toBeLessThan(1);
    }
  });
});
