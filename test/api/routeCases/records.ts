import { buildGoal } from '../../support/goalFixtures';
import { createCollectionCases, type RouteCases } from '../routeCase';

const updatedAt = '2027-01-11T09:00:00.000Z';
const contentId = 'slow-breathing';

export const routeCases: RouteCases = {
  ...createCollectionCases('goals', buildGoal({ done: true, doneAt: updatedAt, toggledAt: updatedAt })),
  ...createCollectionCases('progress', { contentId, completedAt: null, positionSec: 60 }),
  ...createCollectionCases('favourites', { contentId, isFavourite: true, updatedAt }),
  ...createCollectionCases('activities', { date: '2027-01-11', area: 'mind', contentId, minutes: 3 }),
  ...createCollectionCases('preferences', { name: 'showStreak', value: false, updatedAt }),
};
