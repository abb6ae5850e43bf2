import { appointmentCollection } from '../appointments/appointment';
import { questionCollection } from '../appointments/question';
import { exerciseFeedbackCollection } from '../exercise/feedback';
import { planEnrolmentCollection } from '../exercise/planEnrolment';
import { checkInCollection } from '../checkIns/checkIn';
import { goalCollection } from '../goals/goal';
import { armClearanceCollection } from '../profile/armClearance';
import { shoppingItemCollection } from '../shopping/shoppingItem';
import { shoppingRecipeCollection } from '../shopping/shoppingRecipe';
import { activityCollection } from './activity';
import type { Collection } from './collection';
import { favouriteCollection } from './favourite';
import { preferenceCollection } from './preference';
import { progressCollection } from './progress';

/** The server creates the routes of each collection listed here. */
export const COLLECTIONS: Collection<unknown>[] = [
  activityCollection,
  appointmentCollection,
  armClearanceCollection,
  checkInCollection,
  exerciseFeedbackCollection,
  favouriteCollection,
  goalCollection,
  planEnrolmentCollection,
  preferenceCollection,
  progressCollection,
  questionCollection,
  shoppingItemCollection,
  shoppingRecipeCollection,
];
