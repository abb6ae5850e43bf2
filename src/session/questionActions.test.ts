import { appointmentCollection, questionCollection } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { buildSeries } from '../../test/support/appointmentFixtures';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { addQuestionForNextAppointment } from './questionActions';

const { server, createUserWithPhone } = await setUpStandInBackend();

describe('addQuestionForNextAppointment', () => {
  it('assigns the question to the next appointment', async () => {
    const { session } = (await createUserWithPhone()).phone;
    const [past, next, later] = buildSeries(
      { startsAt: '2027-01-07T09:00:00.000Z' },
      { frequency: 'weekly', intervalWeeks: 1, occurrenceCount: 3 },
    );
    await session.records.saveRecords(appointmentCollection, [past, next, later]);
    await addQuestionForNextAppointment(session, 'Can I drive?', server.clock.now());

    expect(await session.records.listRecords(questionCollection)).toMatchObject([{ appointmentId: next.id }]);
  });

  it('does not save the same open question twice', async () => {
    const { session } = (await createUserWithPhone()).phone;
    await addQuestionForNextAppointment(session, 'Can I drive?', server.clock.now());
    await addQuestionForNextAppointment(session, ' Can I drive? ', server.clock.now());

    expect(await session.records.listRecords(questionCollection)).toHaveLength(1);
  });
});
