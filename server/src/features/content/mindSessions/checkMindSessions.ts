import { COURSE_COUNT, UNITS_PER_COURSE, type MindSession } from '@sorrel/domain';
import range from 'lodash/range';

import { checkRows } from '../checkRows';
import { checkTitleLength, findViolations, WORDING_RULES, type TextRule } from '../textRules';

const MAX_DURATION_DIFFERENCE_SEC = 15;

const MIND_WORDING_RULES: TextRule[] = [
  ...WORDING_RULES,
  { description: 'breath-holding', pattern: /\bhold(?:ing)? (?:your|the|that|each|a) breath\b/i },
  { description: 'appeal to attitude', pattern: /\bpositive (?:attitude|thinking|mindset)\b/i },
];

function checkCourseFields(session: MindSession): string[] {
  const isCourseUnit = session.type === 'course_unit';
  return (['courseNo', 'weekNo', 'lesson', 'suggestion'] as const)
    .filter(field => (session[field] !== null) !== isCourseUnit)
    .map(field => `${field} is ${isCourseUnit ? 'required' : 'not allowed'} for type "${session.type}"`);
}

function checkDuration({ minutes, durationSec }: MindSession): string[] {
  if (durationSec === null || Math.abs(durationSec - minutes * 60) <= MAX_DURATION_DIFFERENCE_SEC) {
    return [];
  }
  return [`minutes is ${minutes}, but durationSec is ${durationSec}`];
}

function checkWording({ title, introduction, lesson, script, suggestion }: MindSession): string[] {
  const texts = [title, introduction, lesson, ...script.map(segment => segment.text), suggestion];
  return findViolations(texts.join('\n'), MIND_WORDING_RULES);
}

function checkSession(session: MindSession): string[] {
  return [checkTitleLength, checkCourseFields, checkDuration, checkWording]
    .flatMap(checkRule => checkRule(session));
}

/** Units unlock in one chain, so a gap would lock every later unit permanently. */
function checkUnitSequence(sessions: MindSession[]): string[] {
  return range(1, COURSE_COUNT + 1).flatMap(courseNo =>
    range(1, UNITS_PER_COURSE + 1).flatMap(weekNo => {
      const unitCount = sessions.filter(unit => unit.courseNo === courseNo && unit.weekNo === weekNo).length;
      return unitCount === 1 ? [] : [`course ${courseNo}, week ${weekNo}: expected 1 unit, found ${unitCount}`];
    }),
  );
}

/** Returns one message for each violation. */
export function checkMindSessions(sessions: MindSession[]): string[] {
  return [...checkRows(sessions, checkSession), ...checkUnitSequence(sessions)];
}
