import type { FastifySchemaCompiler } from 'fastify';
import { ValidationError, type Schema, type SchemaFieldDescription } from 'yup';

import { ApiError } from './apiError';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

function assertType(value: unknown, expectedType: string, path: string): void {
  const actualType = Array.isArray(value) ? 'array' : typeof value;
  if (expectedType === 'mixed' && typeof value === 'object') {
    throw new ApiError('invalid_request', `${path} must not be an object or an array`);
  }
  if (expectedType !== 'mixed' && actualType !== expectedType) {
    throw new ApiError('invalid_request', `${path} must be of type ${expectedType}`);
  }
}

/**
 * Copies the fields that the schema describes and checks their JSON types. This runs before yup, whose
 * type errors quote the value and which throws on unknown keys such as `toString`.
 */
function copyDescribedFields(value: unknown, description: SchemaFieldDescription, path: string): unknown {
  if (value === null) {
    return null;
  }
  assertType(value, description.type, path);
  // JSON.parse reads 1e999 as Infinity, which JSON.stringify would store as null.
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new ApiError('invalid_request', `${path} must be a finite number`);
  }
  if (typeof value === 'string' && UNSTORABLE_CHARACTER_PATTERN.test(value)) {
    throw new ApiError('invalid_request', `${path} contains a NUL character or an unpaired surrogate`);
  }
  if (
    typeof value === 'string' &&
    'tests' in description &&
    description.tests.some(({ name }) => name === 'uuid')
  ) {
    // Record keys and encryption contexts compare ids as text, and PostgreSQL returns UUIDs in lower case.
    return value.toLowerCase();
  }
  if ('fields' in description) {
    const source = value as Record<string, unknown>;
    const copy: Record<string, unknown> = {};
    for (const [name, field] of Object.entries(description.fields)) {
      if (source[name] !== undefined) {
        copy[name] = copyDescribedFields(source[name], field, `${path}.${name}`);
      }
    }
    return copy;
  }
  if (Array.isArray(value) && 'innerType' in description) {
    const itemDescription = description.innerType as SchemaFieldDescription;
    return value.map((item, index) => copyDescribedFields(item, itemDescription, `${path}[${index}]`));
  }
  return value;
}

export const compileValidator: FastifySchemaCompiler<Schema<unknown>> = ({ schema, httpPart = 'body' }) => {
  const labelledSchema = schema.label(httpPart);
  const description = schema.describe();
  return (input: unknown) => {
    try {
      const knownFields = copyDescribedFields(input, description, httpPart);
      return { value: labelledSchema.validateSync(knownFields, { strict: true, disableStackTrace: true }) };
    } catch (error) {
      return {
        error:
          error instanceof ValidationError
            ? new ApiError('invalid_request', error.message)
            : (error as Error),
      };
    }
  };
};
