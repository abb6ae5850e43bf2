import { object, string, type InferType } from 'yup';

import { createContentIdField, createIntegerField } from '../schemaFields';

export const COURSE_COUNT = 3;
export const UNITS_PER_COURSE = 4;

/** One course of the programme. Its units are the mind sessions with the same `courseNo`. */
export const courseSchema = object({
  id: createContentIdField(),
  courseNo: createIntegerField(1, COURSE_COUNT),
  title: string().required(),
  introduction: string().required(),
  coverUrl: string().nullable().defined(),
});
export type Course = InferType<typeof courseSchema>;
