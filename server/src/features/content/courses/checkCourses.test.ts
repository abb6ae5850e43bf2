import { describe, expect, it } from 'vitest';

import { checkCourses } from './checkCourses';
import { loadCourses } from './loadCourses';

const courses = loadCourses();

describe('checkCourses', () => {
  it('accepts the shipped courses', () => {
    expect(checkCourses(courses)).toEqual([]);
  });

  it('reports a missing course number', () => {
    expect(checkCourses(courses.slice(1))).toEqual(['courseNo 1: expected 1 course, found 0']);
  });

  it('reports a duplicate course number', () => {
    expect(checkCourses([...courses, ...courses])).toContain('courseNo 2: expected 1 course, found 2');
  });

  it('reports a wording violation', () => {
    const renamedCourses = courses.map(course => ({ ...course, title: 'Keep fighting' }));

    expect(checkCourses(renamedCourses)).toContain('finding-your-ground: battle word "fighting"');
  });
});
