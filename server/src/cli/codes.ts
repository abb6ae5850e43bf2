import { parseArgs } from 'node:util';

import { number, object } from 'yup';

import { withDatabase } from '../database/connection';
import {
  DEFAULT_LICENCE_DAYS,
  findActivationCode,
  getCodeStatus,
  issueActivationCodes,
} from '../features/licences/activationCodes';
import {
  createLicenceStore,
  type ActivationCode,
  type LicenceStore,
} from '../features/licences/licenceStore';
import { environmentSchema, readEnvironment, readSecretKeys, type SecretKeys } from '../settings';
import { runCommand } from './runCommand';

const USAGE = `Usage:
  codes issue --count N [--days ${DEFAULT_LICENCE_DAYS}]
  codes status CODE
  codes void CODE`;

const positiveIntegerField = number().typeError('${path} must be a whole number').integer().min(1);
const issueOptionsSchema = object({
  count: positiveIntegerField.label('--count').required().max(10_000),
  days: positiveIntegerField.label('--days').max(3650).default(DEFAULT_LICENCE_DAYS),
});

type Subcommand = (store: LicenceStore, keys: SecretKeys, args: string[]) => Promise<string>;

/** `args` are joined, so that a code typed with spaces needs no quotes. */
async function getCode(store: LicenceStore, keys: SecretKeys, args: string[]): Promise<ActivationCode> {
  if (args.length === 0) {
    throw new Error(USAGE);
  }
  const code = await findActivationCode(store, keys, args.join(''));
  if (!code) {
    throw new Error(
      'Unknown code. Check its spelling, and that SECRET_KEY or PREVIOUS_SECRET_KEYS has the key it was issued with.',
    );
  }
  return code;
}

const issueCodes: Subcommand = async (store, { secretKey }, args) => {
  const { values } = parseArgs({ args, options: { count: { type: 'string' }, days: { type: 'string' } } });
  const { count, days } = issueOptionsSchema.validateSync({ ...values });
  const codes = await issueActivationCodes(store, { secretKey, count, durationDays: days, now: new Date() });
  return codes.join('\n');
};

const describeCode: Subcommand = async (store, keys, args) => {
  const code = await getCode(store, keys, args);
  const status = getCodeStatus(code, new Date());
  const date = code.usedAt ?? code.voidedAt ?? code.expiresAt;
  return `${status} (${code.durationDays} days, ${status === 'unused' ? 'expires' : 'since'} ${date.toISOString()})`;
};

const voidCode: Subcommand = async (store, keys, args) => {
  const code = await getCode(store, keys, args);
  if (!code.voidedAt && !(await store.updateUnusedCode(code.codeHash, { voidedAt: new Date() }))) {
    throw new Error('The code is already used and cannot be voided.');
  }
  return 'void';
};

const SUBCOMMANDS = new Map([
  ['issue', issueCodes],
  ['status', describeCode],
  ['void', voidCode],
]);

runCommand(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const subcommand = SUBCOMMANDS.get(name);
  if (!subcommand) {
    throw new Error(USAGE);
  }
  const { DATABASE_URL } = readEnvironment(environmentSchema.pick(['DATABASE_URL']));
  const keys = readSecretKeys();
  console.log(
    await withDatabase(DATABASE_URL, database => subcommand(createLicenceStore(database), keys, args)),
  );
});
