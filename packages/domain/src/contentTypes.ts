import type { InferType } from 'yup';

import { chatTopicSchema } from './chat/chatTopic';
import { helplineSchema } from './chat/helpline';
import { communityGroupSchema } from './community/group';
import { exerciseSchema } from './exercise/exercise';
import { planSchema } from './exercise/plan';
import { workoutSchema } from './exercise/workout';
import { habitSchema } from './goals/habit';
import { libraryItemSchema } from './library/libraryItem';
import { readingLinkSchema } from './library/readingLink';
import { courseSchema } from './mind/course';
import { mindSessionSchema } from './mind/mindSession';
import { recipeSchema } from './nutrition/recipe';

/** The item schema of each `GET /content/:type`. */
export const CONTENT_SCHEMAS = {
  'chat-topics': chatTopicSchema,
  'community-groups': communityGroupSchema,
  courses: courseSchema,
  exercises: exerciseSchema,
  habits: habitSchema,
  helplines: helplineSchema,
  library: libraryItemSchema,
  'mind-sessions': mindSessionSchema,
  plans: planSchema,
  'reading-links': readingLinkSchema,
  recipes: recipeSchema,
  workouts: workoutSchema,
};

export type ContentType = keyof typeof CONTENT_SCHEMAS;
export type ContentItem<Type extends ContentType> = InferType<(typeof CONTENT_SCHEMAS)[Type]>;

export const CONTENT_TYPES = Object.keys(CONTENT_SCHEMAS) as ContentType[];
