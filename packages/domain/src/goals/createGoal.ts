import type { DayAssessment } from './assessDay';
import type { DayEffort } from './dayEffort';
import { EFFORT } from './effort';
import type { Area, Goal, GoalReason } from './goal';
import type { GoalCandidate } from './goalCandidates';
import type { GoalContext } from './goalContext';
import { buildGoalHistory } from './goalHistory';
import { selectCandidate, type Selection } from './selectCandidate';
import { getHabitEffort, selectHabit } from './selectHabit';
import type { SelectionRequest } from './selection';

/** One area on one day. */
export interface GoalSlot {
  area: Area;
  context: GoalContext;
  day: DayAssessment;
  dayEffort: DayEffort;
  candidates: GoalCandidate[];
  storedGoal: Goal | undefined;
}

/** What a replacement inherits from the goal that it replaces. */
type SwapState = Pick<Goal, 'effortLimit' | 'swappedIds' | 'replacementCount'>;

/** The strongest of the reasons that are true of the selected item. */
function getReason(
  { candidate, sideEffect }: Selection,
  { area, context, dayEffort }: GoalSlot,
  effortLimit: number,
): GoalReason {
  if (candidate.isForTreatmentDay) {
    return 'treatment_day';
  }
  if (effortLimit < EFFORT.max && candidate.effort <= effortLimit) {
    return 'asked_gentler';
  }
  const isLowered = dayEffort.effort === EFFORT.gentle && candidate.effort === EFFORT.gentle;
  const effortReason = isLowered || candidate.effort >= EFFORT.raised ? dayEffort.reason : undefined;
  const dayReason = candidate.effort <= dayEffort.effort ? effortReason : undefined;
  const itemReason = context.favouriteIds.has(candidate.id) ? 'favourite' : sideEffect;
  // Only the exercise card leads with the day, so that the three cards do not repeat one reason.
  return (area === 'exercise' ? (dayReason ?? itemReason) : (itemReason ?? dayReason)) ?? 'general';
}

function createRestGoal({ area, context: { date }, day, dayEffort }: GoalSlot, swapState: SwapState): Goal {
  return {
    id: `${date}:${area}`,
    date,
    area,
    kind: 'rest',
    contentRef: null,
    text: '',
    minutes: 0,
    imageUrl: null,
    category: null,
    habit: null,
    reason: day.restReasons[area] ?? (swapState.effortLimit < EFFORT.max ? 'asked_gentler' : 'general'),
    sideEffect: null,
    effort: EFFORT.gentle,
    dayEffort: dayEffort.effort,
    ...swapState,
    done: false,
    doneAt: null,
    toggledAt: null,
  };
}

/** The best of the slot's candidates as an undone goal, or a rest goal if it has none. */
export function createGoal(slot: GoalSlot, swapState: SwapState): Goal {
  const { area, context, day, dayEffort, storedGoal } = slot;
  const { effortLimit, swappedIds } = swapState;
  const history = buildGoalHistory(area, context);
  // A raised goal, such as a workout, is followed by an easier day.
  const isRecoveryDay = (history.yesterdaysGoal?.effort ?? EFFORT.standard) >= EFFORT.raised;
  const maxEffort = Math.min(dayEffort.effort, effortLimit, isRecoveryDay ? EFFORT.standard : EFFORT.max);
  const request: SelectionRequest = { area, context, day, history, maxEffort, storedGoal, swappedIds };

  const restGoal = createRestGoal(slot, swapState);
  const selection = selectCandidate(slot.candidates, request);
  if (!selection) {
    return restGoal;
  }
  const { kind, id, title, minutes, imageUrl, category, effort } = selection.candidate;
  const goal: Goal = {
    ...restGoal,
    kind,
    contentRef: id,
    text: title,
    minutes,
    imageUrl,
    category,
    effort,
    reason: getReason(selection, slot, effortLimit),
    sideEffect: selection.sideEffect ?? null,
  };

  const habit = selectHabit(selection.candidate, request);
  if (!habit) {
    return goal;
  }
  return {
    ...goal,
    kind: 'habit',
    text: habit.title,
    minutes: 0,
    effort: getHabitEffort(habit),
    habit: { id: habit.id, reason: habit.reason },
  };
}
