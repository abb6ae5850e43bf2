import { courseSchema, type Course } from '@sorrel/domain';

import { findMediaUrl, loadYamlEntries } from '../contentFiles';

export function loadCourses(): Course[] {
  return loadYamlEntries('courses', courseSchema.omit(['coverUrl'])).map(entry => ({
    ...entry,
    coverUrl: findMediaUrl(`mind/${entry.id}.webp`),
  }));
}
