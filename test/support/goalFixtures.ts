import type { Goal } from '@sorrel/domain';

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  const { date = '2027-01-11', area = 'mind' } = fields;
  return {
    id: `${date}:${area}`,
    date,
    area,
    kind: 'mind_session',
    contentRef: 'slow-breathing',
    text: 'Slow breathing',
    minutes: 3,
    imageUrl: null,
    category: 'relaxation',
    habit: null,
    reason: 'general',
    sideEffect: null,
    effort: 0,
    dayEffort: 1,
    effortLimit: 5,
    swappedIds: [],
    replacementCount: 0,
    done: false,
    doneAt: null,
    toggledAt: null,
    ...fields,
  };
}
