import type { Goal } from '@sorrel/domain';

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  const { date = '2027-01-11', area = 'mind' } = fields;
  return {
    id: `${date}:${area}`,
    date,
    area,
    contentRef: 'slow-breathing',
    text: 'Slow breathing',
    minutes: 3,
    imageUrl: null,
    reason: 'general',
    replacementCount: 0,
    done: false,
    doneAt: null,
    toggledAt: null,
    ...fields,
  };
}
