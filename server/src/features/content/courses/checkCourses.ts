import { COURSE_COUNT, type Course } from '@sorrel/domain';
import range from 'lodash/range';

import { findViolations, WORDING_RULES } from '../textRules';

function checkNumbering(courses: Course[]): string[] {
  return range(1, COURSE_COUNT + 1).flatMap(courseNo => {
    const courseCount = courses.filter(course => course.courseNo === courseNo).length;
    return courseCount === 1 ? [] : [`courseNo ${courseNo}: expected 1 course, found ${courseCount}`];
  });
}

function checkWording({ id, title, introduction }: Course): string[] {
  return findViolations(`${title}\n${introduction}`, WORDING_RULES).map(message => `${id}: ${message}`);
}

/** Returns one message for each violation. */
export function checkCourses(courses: Course[]): string[] {
  return [...checkNumbering(courses), ...courses.flatMap(checkWording)];
}
