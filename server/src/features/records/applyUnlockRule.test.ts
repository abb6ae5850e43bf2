import { add, sub } from 'date-fns';
import { expect, it } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createUser } from '../../../../test/support/testServer';
import { loadCourses } from '../content/courses/loadCourses';
import { loadMindSessions } from '../content/mindSessions/loadMindSessions';

const sessions = loadMindSessions();
const [FIRST_ID, SECOND_ID] = [1, 2].map(
  weekNo => sessions.find(session => session.courseNo === 1 && session.weekNo === weekNo).id,
);
const LOCKED_RESPONSE = { status: 409, body: { code: 'unit_locked' } };

describeApi(
  'PUT /progress for course units',
  server => {
    function sendCompletion(user, contentId, completedAt = server.clock.now()) {
      return user.sendRequest('PUT', '/progress', { contentId, completedAt, positionSec: 0 });
    }

    async function createUserAfterFirstUnit() {
      const user = await createUser(server);
      await sendCompletion(user, FIRST_ID);
      return user;
    }

    it('refuses a unit whose predecessor is not completed', async () => {
      expect(await sendCompletion(await createUser(server), SECOND_ID)).toMatchObject(LOCKED_RESPONSE);
    });

    it('refuses a unit 10 minutes before it unlocks', async () => {
      const user = await createUserAfterFirstUnit();
      server.clock.advanceBy({ hours: 167, minutes: 50 });
      expect(await sendCompletion(user, SECOND_ID)).toMatchObject(LOCKED_RESPONSE);
    });

    it('stores nothing for a refused completion', async () => {
      const user = await createUser(server);
      await sendCompletion(user, SECOND_ID);
      expect((await user.sendRequest('GET', '/progress')).body.items).toEqual([]);
    });

    it('accepts a unit from a device whose clock is 3 minutes ahead', async () => {
      const user = await createUserAfterFirstUnit();
      server.clock.advanceBy({ hours: 167, minutes: 57 });
      const deviceTime = add(server.clock.now(), { minutes: 3 });
      expect((await sendCompletion(user, SECOND_ID, deviceTime)).body.completedAt).toBe(
        deviceTime.toISOString(),
      );
    });

    it('refuses a locked unit that is dated after its unlock time', async () => {
      const user = await createUserAfterFirstUnit();
      expect(await sendCompletion(user, SECOND_ID, add(server.clock.now(), { days: 8 }))).toMatchObject(
        LOCKED_RESPONSE,
      );
    });

    it('replaces a future date on an open unit with the server time', async () => {
      const { body } = await sendCompletion(
        await createUser(server),
        FIRST_ID,
        add(server.clock.now(), { years: 1 }),
      );
      expect(Date.parse(body.completedAt)).toBeLessThanOrEqual(server.clock.now().getTime());
    });

    it('does not unlock through a date before the account existed', async () => {
      const user = await createUser(server);
      await sendCompletion(user, FIRST_ID, sub(server.clock.now(), { days: 8 }));
      expect(await sendCompletion(user, SECOND_ID)).toMatchObject(LOCKED_RESPONSE);
    });

    it('replaces a date before the unit unlocked with the server time', async () => {
      const user = await createUserAfterFirstUnit();
      const claimedTime = server.clock.now();
      server.clock.advanceBy({ days: 8 });
      const requestTime = server.clock.now();
      const { body } = await sendCompletion(user, SECOND_ID, claimedTime);
      expect(Date.parse(body.completedAt)).toBeGreaterThanOrEqual(requestTime.getTime());
    });

    it.each([-8, 8])('keeps the stored completion when another is dated %d days from it', async days => {
      const user = await createUser(server);
      server.clock.advanceBy({ days: 10 });
      const { completedAt } = (await sendCompletion(user, FIRST_ID)).body;
      server.clock.advanceBy({ days: 10 });
      expect((await sendCompletion(user, FIRST_ID, add(completedAt, { days }))).body.completedAt).toBe(
        completedAt,
      );
    });

    it('accepts two completions that were queued offline a week apart', async () => {
      const user = await createUser(server);
      const firstTime = server.clock.now();
      const secondTime = add(firstTime, { days: 8 });
      server.clock.advanceBy({ days: 10 });
      await sendCompletion(user, FIRST_ID, firstTime);
      expect((await sendCompletion(user, SECOND_ID, secondTime)).body.completedAt).toBe(
        secondTime.toISOString(),
      );
    });

    it("does not unlock through another user's progress", async () => {
      await createUserAfterFirstUnit();
      const user = await createUser(server);
      server.clock.advanceBy({ days: 8 });
      expect(await sendCompletion(user, SECOND_ID)).toMatchObject(LOCKED_RESPONSE);
    });

    it('does not apply to a relaxation session', async () => {
      const { id } = sessions.find(session => session.type === 'relaxation');
      const completedAt = '2020-01-01T09:00:00.000Z';
      expect((await sendCompletion(await createUser(server), id, completedAt)).body.completedAt).toBe(
        completedAt,
      );
    });
  },
  { courses: loadCourses(), mind_sessions: sessions },
);
