import { addLocalDays, goalCollection, setGoalDone } from '@sorrel/domain';
import times from 'lodash/times';
import { expect, it } from 'vitest';

import { buildAppointment } from '../../../../test/support/appointmentFixtures';
import { describeApi } from '../../../../test/support/describeApi';
import { buildGoal } from '../../../../test/support/goalFixtures';
import { SAMPLE_RECORDS } from '../../../../test/support/ownDataFixtures';
import { createUser } from '../../../../test/support/testServer';
import { writeRecord } from './writeRecord';

async function getSyncPage(user, cursor = '0') {
  return (await user.sendRequest('GET', `/sync?cursor=${cursor}`)).body;
}

describeApi('records', server => {
  async function createUserWithGoals(dayCount) {
    const user = await createUser(server);
    for (const goal of times(dayCount, index => buildGoal({ date: addLocalDays('2027-01-01', index) }))) {
      await writeRecord(server, user.id, goalCollection, goal.id, goal);
    }
    return user;
  }

  it('lists a key range in key order', async () => {
    const user = await createUserWithGoals(5);
    const { body } = await user.sendRequest('GET', '/goals?from=2027-01-02&before=2027-01-04');
    expect(body.items.map(goal => goal.date)).toEqual(['2027-01-02', '2027-01-03']);
  });

  it('refuses an empty upper bound instead of listing nothing', async () => {
    const user = await createUser(server);
    expect((await user.sendRequest('GET', '/goals?before=')).body.message).toBe('before must not be empty');
  });

  it('refuses a number that overflows to Infinity instead of storing null', async () => {
    const user = await createUser(server);
    const json = JSON.stringify(SAMPLE_RECORDS['shopping-recipes']).replace('"qty":200', '"qty":1e999');
    const { body } = await user.sendRequest('PUT', '/shopping-recipes', json, {
      'content-type': 'application/json',
    });
    expect(body.message).toBe('body.ingredients[0].qty must be a finite number');
  });

  it('deletes a record by its id in upper case', async () => {
    const user = await createUser(server);
    const { body: appointment } = await user.sendRequest('PUT', '/appointments', buildAppointment());
    await user.sendRequest('DELETE', `/appointments/${appointment.id.toUpperCase()}`);
    expect((await user.sendRequest('GET', '/appointments')).body.items).toEqual([]);
  });

  it('returns the merged record, not the sent one', async () => {
    const user = await createUser(server);
    await user.sendRequest('PUT', '/goals', buildGoal({ contentRef: 'first' }));
    expect(
      (await user.sendRequest('PUT', '/goals', buildGoal({ contentRef: 'second' }))).body.contentRef,
    ).toBe('first');
  });

  it('keeps the one done goal among parallel writes', async () => {
    const user = await createUser(server);
    const goals = times(12, index => buildGoal({ contentRef: `item-${index}`, replacementCount: index }));
    goals[3] = setGoalDone(goals[3], true, server.clock.now());
    await Promise.all(goals.map(goal => user.sendRequest('PUT', '/goals', goal)));
    expect((await user.sendRequest('GET', '/goals')).body.items).toEqual([goals[3]]);
  });

  it('does not store unknown fields', async () => {
    const user = await createUser(server);
    expect((await user.sendRequest('PUT', '/goals', { ...buildGoal(), extra: 1 })).body).toEqual(buildGoal());
  });

  it('refuses a date that does not exist', async () => {
    const user = await createUser(server);
    expect((await user.sendRequest('PUT', '/goals', buildGoal({ date: '2027-02-30' }))).status).toBe(400);
  });

  it('syncs only the records written after the cursor', async () => {
    const user = await createUserWithGoals(2);
    const { cursor } = await getSyncPage(user);
    await user.sendRequest('PUT', '/goals', buildGoal({ date: '2027-03-01' }));
    expect((await getSyncPage(user, cursor)).items.map(({ key }) => key)).toEqual(['2027-03-01:mind']);
  });

  it('syncs a long history in pages', async () => {
    const user = await createUserWithGoals(510);
    const firstPage = await getSyncPage(user);
    const secondPage = await getSyncPage(user, firstPage.cursor);
    expect([firstPage, secondPage].map(({ items, hasMore }) => [items.length, hasMore])).toEqual([
      [500, true],
      [10, false],
    ]);
  });
});
