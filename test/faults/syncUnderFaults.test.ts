import { AxiosError } from 'axios';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';

import { startServerProcess } from '../support/runScript';
import { signInOnNewPhone } from '../support/testPhone';
import { createUser, startPostgresServer } from '../support/testServer';
import { MixedWriter, RECORD_KINDS } from './mixedWrites';

const SEED = 2027;
const WRITE_COUNT = 10_000;
const SERVER_FAULT_INTERVAL = 1250;
const APPLICATION_NAME = 'sorrel_fault_test';
const RUN_TIMEOUT_MS = 900_000;

const createChance = (oneIn: number) => fc.nat(oneIn - 1).map(value => value === 0);
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  kind: fc.constantFrom(...RECORD_KINDS),
  recordIndex: fc.nat(999),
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
  http.interceptors.request.use(config => {
    const fault = faults.pop() ?? 'none';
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

async function synchronizeUntilSuccess(phone) {
  do {
    await phone.synchronize();
  } while (phone.session.sync.hasFailed());
}

it(
  'loses and doubles none of 10,000 writes from two phones under faults',
  { timeout: RUN_TIMEOUT_MS },
  async () => {
    const user = await createUser(observer);
    const phones = [await signInOnNewPhone(observer, user.id), await signInOnNewPhone(observer, user.id)];
    const sampleOptions = { seed: SEED, numRuns: WRITE_COUNT, unbiased: true };
    const faults = fc.sample(faultArbitrary, sampleOptions);
    const injectedFaults = new Set<string>();
    phones.forEach(phone => injectNetworkFaults(phone.device.http, faults, injectedFaults));
    const writer = new MixedWriter();

    for (const [stepIndex, step] of fc.sample(stepArbitrary, sampleOptions).entries()) {
      const phone = phones[step.phoneIndex];
      await writer.writeRecord(phone, step);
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
    }
    for (const phone of [...phones, ...phones]) {
      await synchronizeUntilSuccess(phone);
    }

    expect(injectedFaults).toEqual(new Set(['none', 'timeout', 'serverError', 'droppedReply']));
    for (const { collection } of RECORD_KINDS) {
      const expected = writer.listExpectedRecords(collection);
      expect((await user.sendRequest('GET', `/${collection.name}`)).body.items).toEqual(expected);
      for (const phone of phones) {
        expect(await phone.session.records.listRecords(collection)).toEqual(expected);
      }
    }
  },
);
