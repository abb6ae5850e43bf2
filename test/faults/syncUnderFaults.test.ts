import { COLLECTIONS } from '@sorrel/domain';
import { AxiosError } from 'axios';
import fc from 'fast-check';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';
import { afterAll, expect, it } from 'vitest';

import { startServerProcess } from '../support/runScript';
import { signInOnNewPhone } from '../support/testPhone';
import { createUser, startPostgresServer } from '../support/testServer';
import { readImageMetadata } from '../support/walletFixtures';
import { MixedWriter } from './mixedWrites';
import { RECORD_KINDS } from './recordKinds';

const SEED = 2027;
const WRITE_COUNT = 10_000;
const SERVER_FAULT_INTERVAL = 1250;
/** A later edit soon overwrites a lost one, so the profile is also compared during the run. */
const PROFILE_CHECK_INTERVAL = 100;
const APPLICATION_NAME = 'sorrel_fault_test';
const RUN_TIMEOUT_MS = 900_000;

const createChance = (oneIn: number) => fc.nat(oneIn - 1).map(value => value === 0);
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  writeMethod: fc.oneof(
    { weight: 17, arbitrary: fc.constant('writeRecord') },
    { weight: 2, arbitrary: fc.constantFrom('setCareTeamPhone', 'togglePrecaution') },
    {
      weight: 1,
      arbitrary: fc.constantFrom('addFinding', 'addFinding', 'editFinding', 'editFinding', 'deleteFinding'),
    },
  ),
  kind: fc.constantFrom(...RECORD_KINDS),
  index: fc.nat(999),
  isDeletion: createChance(8),
  restartsApp: createChance(100),
  waitsForSync: createChance(10),
});
const faultArbitrary = fc.oneof(
  { weight: 19, arbitrary: fc.constant('none') },
  { weight: 1, arbitrary: fc.constantFrom('timeout', 'serverError', 'droppedReply') },
);

// Creates the user and reads the result. The phones talk to a separate production process.
const observer = await startPostgresServer();
const startServer = () =>
  startServerProcess({ DATABASE_URL: observer.databaseUrl, PGAPPNAME: APPLICATION_NAME });
let server = await startServer();
afterAll(async () => {
  await server.stopProcess();
  await observer.close();
});

function injectNetworkFaults(http, faults: string[], injectedFaults: Set<string>) {
  let requestCount = 0;
  http.interceptors.request.use(config => {
    const fault = faults[requestCount % faults.length];
    requestCount += 1;
    injectedFaults.add(fault);
    if (fault === 'timeout') {
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    }
    if (fault === 'serverError') {
      throw new AxiosError(
        'Bad gateway',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        {},
        { status: 502, headers: {} },
      );
    }
    return { ...config, baseURL: server.url, fault };
  });
  http.interceptors.response.use(response => {
    if (response.config.fault === 'droppedReply') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return response;
  });
}

async function killAndRestartServer() {
  await server.stopProcess('SIGKILL');
  server = await startServer();
}

async function cutDatabaseConnections() {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
  `.execute(observer.database);
  expect(rows.length).toBeGreaterThan(0);
}

/** Two rounds, so that the first phone also pulls what the second one pushed. */
async function synchronizeAll(phones) {
  for (const phone of [...phones, ...phones]) {
    do {
      await phone.synchronize();
    } while (phone.session.sync.hasFailed());
  }
}

function expectProfile(phone, expectedProfile) {
  const ignoreListOrder = profile => ({ ...profile, precautions: sortBy(profile.precautions) });
  expect(ignoreListOrder(phone.session.account.getAccount().profile)).toEqual(
    ignoreListOrder(expectedProfile),
  );
}

async function listFindings(phone) {
  const findings = sortBy(await phone.session.findings.listFindings(), 'id');
  return findings.map(({ id, title, date, note }) => ({ id, title, date, note }));
}

it('covers every collection', () => {
  expect(RECORD_KINDS.map(({ collection }) => collection.name)).toEqual(COLLECTIONS.map(({ name }) => name));
});

it(
  'loses and doubles none of 10,000 writes from two phones under faults',
  { timeout: RUN_TIMEOUT_MS },
  async () => {
    const user = await createUser(observer);
    const phones = [await signInOnNewPhone(observer, user.id), await signInOnNewPhone(observer, user.id)];
    const sampleOptions = { seed: SEED, numRuns: WRITE_COUNT, unbiased: true };
    const faults = fc.sample(faultArbitrary, sampleOptions);
    const injectedFaults = new Set<string>();
    const writer = new MixedWriter(user.profile);
    for (const { device } of phones) {
      injectNetworkFaults(device.http, faults, injectedFaults);
      device.clock.now = () => writer.getTime();
    }

    for (const [stepIndex, step] of fc.sample(stepArbitrary, sampleOptions).entries()) {
      const phone = phones[step.phoneIndex];
      await writer[step.writeMethod](phone, step);
      if (stepIndex % (2 * SERVER_FAULT_INTERVAL) === SERVER_FAULT_INTERVAL) {
        await killAndRestartServer();
      } else if (stepIndex > 0 && stepIndex % SERVER_FAULT_INTERVAL === 0) {
        await cutDatabaseConnections();
      }
      if (step.restartsApp) {
        await phone.restartApp();
      }
      if (step.waitsForSync) {
        await phone.synchronize();
      }
      if ((stepIndex + 1) % PROFILE_CHECK_INTERVAL === 0) {
        await synchronizeAll(phones);
        expectProfile(phone, writer.getExpectedProfile());
      }
    }
    await synchronizeAll(phones);

    expect(injectedFaults).toEqual(new Set(['none', 'timeout', 'serverError', 'droppedReply']));
    // A new phone holds exactly what the server has stored.
    const newPhone = await signInOnNewPhone(observer, user.id);
    const expectedFindings = writer.listExpectedFindings();
    for (const phone of [...phones, newPhone]) {
      expect(phone.session.outbox.listEntries()).toEqual([]);
      expectProfile(phone, writer.getExpectedProfile());
      expect(await listFindings(phone)).toEqual(
        expectedFindings.map(({ imageWidth, ...finding }) => finding),
      );
      for (const { collection } of RECORD_KINDS) {
        expect(await phone.session.records.listRecords(collection)).toEqual(
          writer.listExpectedRecords(collection),
        );
      }
    }
    for (const { id, imageWidth } of expectedFindings) {
      expect((await readImageMetadata(await newPhone.session.findings.loadImage(id))).width).toBe(imageWidth);
    }
  },
);
