import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import chunk from 'lodash/chunk';
import mergeWith from 'lodash/mergeWith';
import range from 'lodash/range';

const WORKER_PATH = path.join(import.meta.dirname, 'worker.ts');
const MAX_WORKER_COUNT = 8;

async function runWorker(options) {
  const workerArguments = [...process.execArgv, WORKER_PATH, JSON.stringify(options)];
  const { stdout } = await promisify(execFile)(process.execPath, workerArguments, { maxBuffer: Infinity });
  return JSON.parse(stdout);
}

/** Adds counts and joins lists. Undefined makes `mergeWith` descend into an object. */
function addReportValues(total, value) {
  if (Array.isArray(total)) {
    return total.concat(value);
  }
  return typeof total === 'number' ? total + value : undefined;
}

/** Each profile has its own seed, so the report does not depend on the number of processes. */
export async function runInParallel({ seed, profileCount, dayCount }) {
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const seedChunks = chunk(range(seed, seed + profileCount), Math.ceil(profileCount / workerCount));
  const reports = await Promise.all(
    seedChunks.map(seeds => runWorker({ seed: seeds[0], profileCount: seeds.length, dayCount })),
  );
  return mergeWith({}, ...reports, addReportValues);
}
