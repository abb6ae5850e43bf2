import { countGuidedWorkout, type GuidedProgress, type Routine } from '@sorrel/domain';
import { differenceInHours } from 'date-fns/differenceInHours';

import { updateAllPlanEnrolments } from './exerciseActions';
import { completeContent, loadCompletionDate } from './goalActions';
import type { UserSession } from './userSession';

export const GUIDED_CHECKPOINT_QUERY_KEY = ['guidedCheckpoint'];

const CHECKPOINT_ENTRY = { table: 'state', key: 'guidedCheckpoint' };
/** After this the body has cooled down, so the session restarts with its warm-up. */
const CHECKPOINT_LIFETIME_HOURS = 3;

export interface GuidedSource extends Pick<Routine, 'kind' | 'id'> {
  /** The content id that finishing records. It differs from `id` when a neighbour stands in for a goal. */
  completionId: string;
}

/** The state of the interrupted session. There is at most one, and it stays on this device. */
export interface GuidedCheckpoint {
  source: GuidedSource;
  itemsSignature: string;
  progress: GuidedProgress;
  savedAt: string;
}

function getItemsSignature({ items }: Routine): string {
  return items.map(({ exercise, dose }) => `${exercise.id}:${dose.sets}x${dose.amount}`).join();
}

/** False once the routine's items have changed, such as after a new precaution. */
export function isCheckpointResumable(checkpoint: GuidedCheckpoint, routine: Routine, now: Date): boolean {
  return (
    checkpoint.source.id === routine.id &&
    checkpoint.itemsSignature === getItemsSignature(routine) &&
    differenceInHours(now, checkpoint.savedAt) < CHECKPOINT_LIFETIME_HOURS
  );
}

export async function loadCheckpoint({ tables }: UserSession): Promise<GuidedCheckpoint | null> {
  return (await tables.getValue<GuidedCheckpoint>(CHECKPOINT_ENTRY.table, CHECKPOINT_ENTRY.key)) ?? null;
}

async function writeCheckpoint(
  { tables, queryClient }: UserSession,
  checkpoint: GuidedCheckpoint | null,
): Promise<void> {
  await tables.commitWrites([{ ...CHECKPOINT_ENTRY, value: checkpoint ?? undefined }]);
  queryClient.setQueryData(GUIDED_CHECKPOINT_QUERY_KEY, checkpoint);
}

/** The session resumes at the start of the current segment, because the user has to get back into position. */
export function saveCheckpoint(
  session: UserSession,
  { source, routine, progress }: { source: GuidedSource; routine: Routine; progress: GuidedProgress },
  now: Date,
): Promise<void> {
  return writeCheckpoint(session, {
    source,
    itemsSignature: getItemsSignature(routine),
    progress: { ...progress, elapsedSeconds: 0 },
    savedAt: now.toISOString(),
  });
}

export function deleteCheckpoint(session: UserSession): Promise<void> {
  return writeCheckpoint(session, null);
}

export async function completeGuidedSession(
  session: UserSession,
  { source, minutes }: { source: GuidedSource; minutes: number },
  now: Date,
): Promise<void> {
  const completed = { area: 'exercise', contentId: source.completionId, minutes } as const;
  const date = await loadCompletionDate(session, completed, now);
  await completeContent(session, completed, now, date);
  await deleteCheckpoint(session);
  // Last, because it is the only step that a retry must not repeat.
  if (source.kind === 'workout') {
    const workout = { date, workoutId: source.id };
    await updateAllPlanEnrolments(
      session,
      (plan, enrolment) => countGuidedWorkout(plan, enrolment, workout),
      now,
    );
  }
}
