import {
  activityCollection,
  AREAS,
  checkInCollection,
  goalCollection,
  listCompletions,
  toLocalDate,
} from '@sorrel/domain';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { PROPERTY_OPTIONS } from '../../test/support/goalArbitraries';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { getShippedContent } from '../../test/support/testServer';
import { saveCheckInAnswer } from './checkInActions';
import { completeContent, ensureGoals, saveGoalSwap, saveGoalToggle } from './goalActions';

vi.stubEnv('TZ', 'Europe/Berlin');

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend(getShippedContent());

const getToday = () => toLocalDate(server.clock.now());
const openToday = phone => ensureGoals(phone.session, getToday(), server.clock.now());
const listGoals = phone => phone.session.records.listRecords(goalCollection);
const findGoal = (phone, area) => phone.session.records.findRecord(goalCollection, `${getToday()}:${area}`);

async function toggleGoal(phone, area) {
  await saveGoalToggle(phone.session, await findGoal(phone, area), server.clock.now());
}

async function swapGoal(phone, area, direction) {
  await saveGoalSwap(phone.session, await findGoal(phone, area), direction, server.clock.now());
}

async function answerCheckIn(phone, question, value) {
  await saveCheckInAnswer(phone.session, { question, value }, server.clock.now());
  await openToday(phone);
}

/** Goes online for one sync. With `dropReply`, the server stores the first write but the phone never learns it. */
async function syncPhone(phone, failureMode = 'none') {
  server.failureSwitch.mode = failureMode;
  phone.device.isOffline = false;
  await phone.synchronize();
  phone.device.isOffline = true;
  server.failureSwitch.mode = 'none';
  await openToday(phone);
}

/** Three rounds: exchange the writes, send the replacements that they cause, and receive those. */
async function syncBothPhones(phones) {
  for (const phone of [...phones, ...phones, ...phones]) {
    await syncPhone(phone);
  }
}

async function createOfflinePhones() {
  const { user, phone } = await createUserWithPhone();
  const phones = [phone, await addPhone(user)];
  for (const offlinePhone of phones) {
    offlinePhone.device.isOffline = true;
    await openToday(offlinePhone);
  }
  return { user, phones };
}

async function readPhoneState({ session: { records, outbox } }) {
  return {
    goals: await records.listRecords(goalCollection),
    checkIns: await records.listRecords(checkInCollection),
    queuedWrites: outbox.listEntries(),
  };
}

describe('two phones that work offline', () => {
  it('make the same goals', async () => {
    const { phones } = await createOfflinePhones();
    const [firstGoals, secondGoals] = await Promise.all(phones.map(listGoals));
    expect(firstGoals).toHaveLength(3);
    expect(secondGoals).toEqual(firstGoals);
  });

  it('keep the goal that one ticked while the other swapped it', async () => {
    const { phones } = await createOfflinePhones();
    await swapGoal(phones[0], 'mind', 'different');
    await syncPhone(phones[0], 'dropReply');
    await toggleGoal(phones[1], 'mind');
    const tickedGoal = await findGoal(phones[1], 'mind');
    await syncBothPhones(phones);

    expect(await findGoal(phones[0], 'mind')).toEqual(tickedGoal);
  });

  it('keep a fever from one, although the other later reports good energy and swaps', async () => {
    const { phones } = await createOfflinePhones();
    await answerCheckIn(phones[0], 'hasWarningSign', true);
    server.clock.advanceBy({ minutes: 5 });
    await answerCheckIn(phones[1], 'energy', 4);
    await swapGoal(phones[1], 'exercise', 'different');
    await swapGoal(phones[1], 'exercise', 'different');
    await syncBothPhones(phones);

    expect(await findGoal(phones[1], 'exercise')).toMatchObject({ kind: 'rest', reason: 'warning' });
  });

  const areaArbitrary = fc.constantFrom(...AREAS);
  const actionArbitrary = fc.oneof(
    areaArbitrary.map(area => phone => toggleGoal(phone, area)),
    fc
      .tuple(areaArbitrary, fc.constantFrom('different', 'gentler'))
      .map(swap => phone => swapGoal(phone, ...swap)),
    fc
      .constantFrom(
        ['energy', 1],
        ['energy', 4],
        ['nausea', 2],
        ['hasWarningSign', true],
        ['hasWarningSign', false],
      )
      .map(answer => phone => answerCheckIn(phone, ...answer)),
    fc
      .constantFrom('none', 'dropReply', 'dropReply')
      .map(failureMode => phone => syncPhone(phone, failureMode)),
  );
  const scenarioArbitrary = fc.array(fc.tuple(fc.nat(1), actionArbitrary), { minLength: 30, maxLength: 30 });
  const scenarios = fc.sample(scenarioArbitrary, { ...PROPERTY_OPTIONS, numRuns: 10 });

  it.each(scenarios.map(steps => ({ steps })))(
    "end with the server's goals, ticks and check-ins after random scenario %#, with lost replies",
    async ({ steps }) => {
      // Crosses midnight within the lifetime of one access token, so each lost reply is that of a write or a pull.
      server.clock.setTime(new Date('2027-01-11T23:57'));
      const { user, phones } = await createOfflinePhones();
      for (const [phoneIndex, runAction] of steps) {
        server.clock.advanceBy({ seconds: 10 });
        await openToday(phones[phoneIndex]);
        await runAction(phones[phoneIndex]);
      }
      await syncBothPhones(phones);

      const expected = {
        goals: (await user.sendRequest('GET', '/goals')).body.items,
        checkIns: (await user.sendRequest('GET', '/check-ins')).body.items,
        queuedWrites: [],
      };
      expect(expected.goals).toHaveLength(6);
      expect(await Promise.all(phones.map(readPhoneState))).toEqual([expected, expected]);
    },
  );
});

describe('ensureGoals', () => {
  it('keeps the goals and ticks at both 02:30s in Berlin on 31 October 2027', async () => {
    server.clock.setTime(new Date('2027-10-31T02:30:00+02:00'));
    const { phone } = await createUserWithPhone();
    await openToday(phone);
    await toggleGoal(phone, 'mind');
    const goals = await listGoals(phone);

    server.clock.setTime(new Date('2027-10-31T02:30:00+01:00'));
    await openToday(phone);

    expect(await listGoals(phone)).toEqual(goals);
  });
});

describe('an exercise that was finished and then unticked', () => {
  function completeExercise(phone, contentId) {
    return completeContent(phone.session, { area: 'exercise', contentId, minutes: 17 }, server.clock.now());
  }

  async function loadCompletions(phone) {
    return listCompletions(
      await listGoals(phone),
      await phone.session.records.listRecords(activityCollection),
    );
  }

  async function setUpUntickedExercise() {
    const { phones } = await createOfflinePhones();
    const [phone, otherPhone] = phones;
    const { contentRef: contentId } = await findGoal(phone, 'exercise');
    await completeExercise(phone, contentId);
    await toggleGoal(phone, 'exercise');
    return { phone, otherPhone, contentId };
  }

  it('does not count after its goal is swapped', async () => {
    const { phone } = await setUpUntickedExercise();
    await swapGoal(phone, 'exercise', 'different');

    expect(await loadCompletions(phone)).toEqual([]);
  });

  it('does not count after a check-in warning replaces its goal', async () => {
    const { phone } = await setUpUntickedExercise();
    await answerCheckIn(phone, 'hasWarningSign', true);

    expect(await loadCompletions(phone)).toEqual([]);
  });

  it('does not count after another phone swaps its goal', async () => {
    const { phone, otherPhone } = await setUpUntickedExercise();
    await swapGoal(otherPhone, 'exercise', 'different');
    await syncBothPhones([phone, otherPhone]);

    expect(await loadCompletions(otherPhone)).toEqual([]);
  });

  it('counts with its recorded minutes when it is ticked again', async () => {
    const { phone, contentId } = await setUpUntickedExercise();
    await toggleGoal(phone, 'exercise');

    expect(await loadCompletions(phone)).toMatchObject([{ contentId, minutes: 17 }]);
  });

  it('counts when it is finished again after the swap', async () => {
    const { phone, contentId } = await setUpUntickedExercise();
    await swapGoal(phone, 'exercise', 'different');
    await completeExercise(phone, contentId);

    expect(await loadCompletions(phone)).toMatchObject([{ contentId }]);
  });
});
