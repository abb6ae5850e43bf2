import { randomUUID } from 'node:crypto';

import { buildAppointment, buildQuestion } from '../../support/appointmentFixtures';
import { createCollectionCases, PRIVATE_TEXT, type RouteCases } from '../routeCase';

const appointment = buildAppointment({
  title: PRIVATE_TEXT,
  series: { id: randomUUID(), frequency: 'weekly' },
});

export const routeCases: RouteCases = {
  ...createCollectionCases('appointments', appointment, { isDeletable: true }),
  ...createCollectionCases('questions', buildQuestion({ text: PRIVATE_TEXT }), { isDeletable: true }),
};
