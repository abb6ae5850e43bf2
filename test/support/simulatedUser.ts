import {
  addLocalDays,
  appendFeedback,
  applyWrite,
  AREAS,
  createFeedbackRecord,
  GOAL_HISTORY_DAYS,
  goalCollection,
  planGoals,
  setGoalDone,
  swapGoal,
  toLocalInstant,
  type Area,
  type CheckIn,
  type Goal,
  type GoalCatalogue,
  type GoalContext,
  type HealthProfile,
  type SwapDirection,
} from '@sorrel/domain';

import { loadShippedCatalogue } from '../../dev/server/shippedCatalogue';
import { buildCheckIn } from './checkInFixtures';
import { createHealthProfile } from './healthProfiles';

/** One user's records in memory, changed by the same domain functions that the app calls. */
export class SimulatedUser {
  date = '2027-01-11';
  readonly goalsById = new Map<string, Goal>();
  readonly checkInsByDate = new Map<string, CheckIn>();
  readonly feedbackById = new Map();
  readonly favouriteIds = new Set<string>();
  readonly appointments = [];

  constructor(
    public catalogue: GoalCatalogue,
    public profile: HealthProfile,
    readonly userId = 'user',
  ) {}

  getContext(): GoalContext {
    const { userId, date, profile, catalogue, appointments, favouriteIds } = this;
    const firstDate = addLocalDays(date, -GOAL_HISTORY_DAYS);
    const goals = [...this.goalsById.values()].filter(goal => goal.date >= firstDate);
    const checkIns = [...this.checkInsByDate.values()].filter(checkIn => checkIn.date >= firstDate);
    const exerciseFeedback = [...this.feedbackById.values()];
    return {
      userId,
      date,
      now: this.getNoon(),
      profile,
      catalogue,
      goals,
      checkIns,
      appointments,
      armClearances: [],
      exerciseFeedback,
      favouriteIds,
    };
  }

  getGoal(area: Area) {
    return this.goalsById.get(`${this.date}:${area}`);
  }

  listTodaysGoals() {
    return AREAS.map(area => this.getGoal(area));
  }

  /** All goals of `area`, oldest first. */
  listGoals(area: Area) {
    return [...this.goalsById.values()].filter(goal => goal.area === area);
  }

  openToday() {
    planGoals(this.getContext()).forEach(goal => this.saveGoal(goal));
  }

  submitCheckIn(answers: Partial<CheckIn>) {
    this.checkInsByDate.set(this.date, buildCheckIn({ ...answers, date: this.date }));
    this.openToday();
  }

  swapGoal(area: Area, direction: SwapDirection) {
    const replacement = swapGoal(this.getGoal(area), direction, this.getContext());
    if (replacement) {
      this.saveGoal(replacement);
    }
  }

  tickGoal(area: Area) {
    this.saveGoal(setGoalDone(this.getGoal(area), true, this.getNoon()));
  }

  addFeedback(exerciseId: string, feedback) {
    const record = this.feedbackById.get(exerciseId) ?? createFeedbackRecord(exerciseId);
    this.feedbackById.set(exerciseId, appendFeedback(record, feedback, this.getNoon()));
  }

  addAppointment(type, dayOffset = 0) {
    const date = addLocalDays(this.date, dayOffset);
    this.appointments.push({ type, date, startsAt: toLocalInstant(date, '10:00').toISOString() });
  }

  advanceDays(dayCount = 1) {
    this.date = addLocalDays(this.date, dayCount);
  }

  /** Opens Today on `dayCount` consecutive days and calls `onDay` on each. Ends on the following day. */
  runDays(dayCount: number, onDay = () => undefined) {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      this.openToday();
      onDay();
      this.advanceDays();
    }
  }

  private getNoon() {
    return toLocalInstant(this.date, '12:00');
  }

  private saveGoal(goal: Goal) {
    this.goalsById.set(goal.id, applyWrite(goalCollection, this.goalsById.get(goal.id), goal));
  }
}

export function createSimulatedUser(profile: Partial<HealthProfile> = {}) {
  return new SimulatedUser(loadShippedCatalogue(), createHealthProfile(profile));
}
