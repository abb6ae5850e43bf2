import compact from 'lodash/compact';
import { number, object, string, ValidationError, type InferType, type Schema } from 'yup';

const MISSING_MESSAGE = '${path} is missing';

function createUrlField(protocols: string[]): Schema<string> {
  return string()
    .required(MISSING_MESSAGE)
    .test({
      message: `\${path} must be a URL that starts with ${protocols.map(protocol => `${protocol}//`).join(' or ')}`,
      skipAbsent: true,
      test: value => URL.canParse(value) && protocols.includes(new URL(value).protocol),
    });
}

export const environmentSchema = object({
  DATABASE_URL: createUrlField(['postgresql:', 'postgres:']),
  PUBLIC_URL: createUrlField(['https:', 'http:']),
  SMTP_URL: createUrlField(['smtps:', 'smtp:']),
  MAIL_FROM: string().required(MISSING_MESSAGE),
  SECRET_KEY: string()
    .trim()
    .required(MISSING_MESSAGE)
    .matches(/^[0-9a-f]{64}$/i, 'SECRET_KEY must be 64 hexadecimal digits'),
  PREVIOUS_SECRET_KEYS: string()
    .trim()
    .default('')
    .matches(/^[0-9a-f]{64}(,[0-9a-f]{64})*$/i, {
      message: 'PREVIOUS_SECRET_KEYS must be keys of 64 hexadecimal digits, separated by commas',
      excludeEmptyString: true,
    }),
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError('PORT must be a number').integer().min(0).max(65_535).default(4000),
});

/** Reads the environment variables in `schema`. The error names every one that is missing or invalid. */
export function readEnvironment<EnvironmentSchema extends Schema>(
  schema: EnvironmentSchema,
): InferType<EnvironmentSchema> {
  try {
    return schema.validateSync({ ...process.env }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      // eslint-disable-next-line preserve-caught-error -- The ValidationError holds the secrets' values.
      throw new Error(`Invalid settings: ${error.errors.join('; ')}.`);
    }
    throw error;
  }
}

export interface SecretKeys {
  secretKey: string;
  /** Only for finding activation codes and share links that were hashed before a rotation. */
  previousSecretKeys: string[];
}

export function readSecretKeys(): SecretKeys {
  const { SECRET_KEY, PREVIOUS_SECRET_KEYS } = readEnvironment(
    environmentSchema.pick(['SECRET_KEY', 'PREVIOUS_SECRET_KEYS']),
  );
  return { secretKey: SECRET_KEY, previousSecretKeys: compact(PREVIOUS_SECRET_KEYS.split(',')) };
}

export interface Settings extends SecretKeys {
  publicUrl: string;
  logLevel: 'info' | 'warn' | 'error';
}
