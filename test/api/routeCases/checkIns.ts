import { buildCheckIn } from '../../support/checkInFixtures';
import { createCollectionCases, type RouteCases } from '../routeCase';

const timestamp = '2027-01-11T09:00:00.000Z';

export const routeCases: RouteCases = createCollectionCases(
  'check-ins',
  buildCheckIn({ energy: 2, symptoms: { nausea: 1 }, answeredAt: { energy: timestamp, nausea: timestamp } }),
);
