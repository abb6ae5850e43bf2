import { randomUUID } from 'node:crypto';

import { buildAppointment, buildQuestion } from '../../support/appointmentFixtures';
import { createCollectionCases, PRIVATE_TEXT, type RouteCases } from '../routeCase';

/** Only the owner's copy holds `PRIVATE_TEXT`, because a PUT returns the sender's own payload. */
function createPrivateTextCases(name: string, record: object, textField: string): RouteCases {
  const saveOwnerRecord = owner =>
    owner.sendRequest('PUT', `/${name}`, { ...record, [textField]: PRIVATE_TEXT });
  return {
    ...createCollectionCases(name, record, { isDeletable: true }),
    [`GET /${name}`]: {
      access: 'anyLicence',
      async prepareRequest(owner) {
        await saveOwnerRecord(owner);
        return {};
      },
    },
    [`PUT /${name}`]: {
      access: 'anyLicence',
      async prepareRequest(owner) {
        await saveOwnerRecord(owner);
        return { payload: { ...record, userId: owner.id } };
      },
    },
  };
}

export const routeCases: RouteCases = {
  ...createPrivateTextCases(
    'appointments',
    buildAppointment({ series: { id: randomUUID(), frequency: 'weekly' } }),
    'title',
  ),
  ...createPrivateTextCases('questions', buildQuestion(), 'text'),
};
