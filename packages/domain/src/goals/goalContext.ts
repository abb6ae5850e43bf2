import type { Appointment } from '../appointments/appointment';
import type { CheckIn } from '../checkIns/checkIn';
import type { LocalDate } from '../dates';
import type { Exercise } from '../exercise/exercise';
import type { ExerciseFeedbackRecord } from '../exercise/feedback';
import type { Plan } from '../exercise/plan';
import type { Workout } from '../exercise/workout';
import type { MindSession } from '../mind/mindSession';
import type { Recipe } from '../nutrition/recipe';
import type { ArmClearance } from '../profile/armClearance';
import type { HealthProfile } from '../profile/profile';
import type { Goal } from './goal';
import type { Habit } from './habit';

/** Goals and check-ins older than this have no effect on a new goal. */
export const GOAL_HISTORY_DAYS = 28;

export interface GoalCatalogue {
  recipes: readonly Recipe[];
  habits: readonly Habit[];
  exercises: readonly Exercise[];
  workouts: readonly Workout[];
  plans: readonly Plan[];
  mindSessions: readonly MindSession[];
}

/** Everything that decides the goals of `date`. Two devices with equal contexts make equal goals. */
export interface GoalContext {
  userId: string;
  date: LocalDate;
  /** Decides only whether the previous day's warning still applies. */
  now: Date;
  profile: HealthProfile;
  catalogue: GoalCatalogue;
  /** `goals` and `checkIns` are in date order, from `GOAL_HISTORY_DAYS` before `date` to `date` itself. */
  goals: readonly Goal[];
  checkIns: readonly CheckIn[];
  appointments: readonly Pick<Appointment, 'type' | 'startsAt'>[];
  armClearances: readonly ArmClearance[];
  exerciseFeedback: readonly ExerciseFeedbackRecord[];
  favouriteIds: ReadonlySet<string>;
}
