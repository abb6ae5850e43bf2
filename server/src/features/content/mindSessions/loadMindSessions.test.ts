import { mindSessionSchema } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { hashScript } from './audioTimings';
import { createMindSession, loadMindSessions } from './loadMindSessions';

const sessions = loadMindSessions();

describe('createMindSession', () => {
  const script = [
    { text: 'Breathe in.', pauseSec: 3 },
    { text: 'Breathe out.', pauseSec: 5 },
  ];
  const entry = { ...sessions[0]!, script };
  const timing = { scriptHash: hashScript(script), durationSec: 20, startTimesSec: [4, 8.2] };
  const unrenderedFields = { audioUrl: null, durationSec: null, script: [{ startSec: null }, { startSec: null }] };

  it('adds the start time to each segment', () => {
    expect(createMindSession(entry, timing).script.map(segment => segment.startSec)).toEqual([4, 8.2]);
  });

  it('has no audio before the script is rendered', () => {
    expect(createMindSession(entry, undefined)).toMatchObject(unrenderedFields);
  });

  it('withholds audio that was rendered from a different script', () => {
    const editedScript = script.map(segment => ({ ...segment, text: 'Rest.' }));

    expect(createMindSession({ ...entry, script: editedScript }, timing)).toMatchObject(unrenderedFields);
  });
});

describe('loadMindSessions', () => {
  const goalsForAllTherapies = sessions.filter(
    session => session.type !== 'course_unit' && session.therapyTags.length === 0,
  );

  it('returns rows that match the API schema', () => {
    expect(sessions.filter(session => !mindSessionSchema.isValidSync(session, { strict: true }))).toEqual([]);
  });

  it.each(['relaxation', 'mindfulness'])('returns at least 14 sessions of type %s', type => {
    expect(sessions.filter(session => session.type === type).length).toBeGreaterThanOrEqual(14);
  });

  it('offers every therapy at least 12 sessions of 4 minutes or less', () => {
    expect(goalsForAllTherapies.filter(session => session.minutes <= 4).length).toBeGreaterThanOrEqual(12);
  });

  it('offers every therapy at least 9 sessions for fatigue', () => {
    const fatigueSessions = goalsForAllTherapies.filter(session => session.helpsWith.includes('fatigue'));

    expect(fatigueSessions.length).toBeGreaterThanOrEqual(9);
  });
});
