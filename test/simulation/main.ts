import { parseArgs } from 'node:util';

import { VIOLATION_KINDS } from './goalOracle';
import { runInParallel } from './runInParallel';
import { MAX_FORCED_REPEAT_RATIO } from './runSimulation';

const MAX_PRINTED_VIOLATION_COUNT = 20;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    profiles: { type: 'string', default: '2000' },
    days: { type: 'string', default: '90' },
  },
});

function readPositiveInteger(name: string) {
  const value = Number(values[name]);
  if (!Number.isInteger(value) || value < 1) {
    console.error(`--${name} must be a positive integer, got "${values[name]}"`);
    process.exit(2);
  }
  return value;
}

const options = {
  seed: readPositiveInteger('seed'),
  profileCount: readPositiveInteger('profiles'),
  dayCount: readPositiveInteger('days'),
};
console.log(
  `Simulating ${options.profileCount} profiles over ${options.dayCount} days from seed ${options.seed}`,
);
const report = await runInParallel(options);
const forcedRepeatRatio = report.forcedRepeatCount / report.goalCount;

for (const { kind, location, detail = '' } of report.violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
  console.log(`VIOLATION (${kind}) ${location} ${detail}`);
}
console.log(`goals: ${report.goalCount}`);
for (const [kind, count] of Object.entries(report.goalCountsByKind).sort()) {
  console.log(`  ${kind}: ${count}`);
}
console.log(`check-ins: ${report.checkInCount}`);
console.log(`swapped goals: ${report.swappedGoalCount}`);
for (const kind of VIOLATION_KINDS) {
  console.log(`${kind}: ${report.violations.filter(violation => violation.kind === kind).length}`);
}
console.log(
  `forced repeats: ${report.forcedRepeatCount} (${(forcedRepeatRatio * 100).toFixed(3)} % of goals)`,
);

process.exitCode = report.violations.length > 0 || forcedRepeatRatio >= MAX_FORCED_REPEAT_RATIO ? 1 : 0;
