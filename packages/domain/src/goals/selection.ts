import murmurHash from 'imurmurhash';
import minBy from 'lodash/minBy';

import type { DayAssessment } from './assessDay';
import type { Area, Goal } from './goal';
import type { GoalContext } from './goalContext';
import type { GoalHistory } from './goalHistory';

/** The inputs for selecting one goal. */
export interface SelectionRequest {
  area: Area;
  context: GoalContext;
  day: DayAssessment;
  history: GoalHistory;
  maxEffort: number;
  /** The goal that the new one replaces. */
  storedGoal: Goal | undefined;
  /** What the user has swapped away on this date, oldest first. */
  swappedIds: string[];
}

export type Predicate<Item> = (item: Item) => boolean;

/** Filters by each of `preferences` in order, skipping any that would leave no item. */
export function applyPreferences<Item>(items: Item[], preferences: Predicate<Item>[]): Item[] {
  let remaining = items;
  for (const isPreferred of preferences) {
    const preferred = remaining.filter(isPreferred);
    remaining = preferred.length > 0 ? preferred : remaining;
  }
  return remaining;
}

/** Used in place of a random number, so that two offline devices make the same choice. */
export function hashForDay({ userId, date }: GoalContext, key: string): number {
  return murmurHash(`${userId}:${date}:${key}`).result();
}

export function selectByHash<Item extends { id: string }>(
  items: Item[],
  context: GoalContext,
): Item | undefined {
  return minBy(items, ({ id }) => hashForDay(context, id));
}
