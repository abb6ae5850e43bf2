import {
  CONTENT_SCHEMAS,
  CONTENT_TYPES,
  ingredientSchema,
  KEYWORD_PATTERN,
  recipeSourceSchema,
  chatTopicSchema,
} from '@sorrel/domain';
import snakeCase from 'lodash/snakeCase';
import { array, string, type AnyObjectSchema, type SchemaDescription } from 'yup';

import { TABLES_BY_TYPE } from '../content/contentItems';

/** A row of `content_fields`, against which a trigger validates each change by an editor. */
export interface ContentField {
  tableName: string;
  field: string;
  type: string;
  isOptional: boolean;
  isNullable: boolean;
  isInteger: boolean;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
  pattern?: string;
  allowedValues?: string[];
  keys?: string[];
}

interface FieldDescription extends SchemaDescription {
  innerType?: FieldDescription;
  fields?: Record<string, FieldDescription>;
}

/** The parameters of Yup's built-in tests. */
interface TestParameters {
  min?: number;
  more?: number;
  max?: number;
  length?: number;
  regex?: RegExp;
}

export const ROW_SCHEMAS: Record<string, AnyObjectSchema> = {
  ...Object.fromEntries(CONTENT_TYPES.map(type => [TABLES_BY_TYPE[type], CONTENT_SCHEMAS[type]])),
  ingredients: ingredientSchema,
  recipes: recipeSourceSchema,
  // Stricter than the served schema: a malformed keyword must not remove its topic, but an editor must learn of it.
  chat_topics: chatTopicSchema.shape({
    keywords: array(string().required().matches(KEYWORD_PATTERN)).required().min(1),
  }),
};

function toPostgresPattern({ ignoreCase, source }: RegExp): string {
  return ignoreCase ? `(?i)${source}` : source;
}

function flattenField(tableName: string, field: string, description: FieldDescription): ContentField[] {
  const { type, optional, nullable, oneOf, tests, innerType, fields } = description;
  const parameters = Object.assign({}, ...tests.map(test => test.params)) as TestParameters;
  const contentField: ContentField = {
    tableName,
    field,
    type,
    isOptional: optional,
    isNullable: nullable,
    isInteger: tests.some(test => test.name === 'integer'),
    minimum: parameters.min ?? parameters.length,
    exclusiveMinimum: parameters.more,
    maximum: parameters.max ?? parameters.length,
    pattern: parameters.regex && toPostgresPattern(parameters.regex),
    allowedValues: oneOf.length > 0 ? oneOf.map(String) : undefined,
    keys: fields && Object.keys(fields),
  };
  const itemFields = innerType ? flattenField(tableName, `${field}[]`, innerType) : [];
  const keyFields = Object.entries(fields ?? {}).flatMap(([key, child]) =>
    flattenField(tableName, `${field}.${key}`, child),
  );
  return [contentField, ...itemFields, ...keyFields];
}

/** Covers Yup's built-in tests, with the last pattern of each field. Any other test needs a check constraint. */
export function listContentFields(): ContentField[] {
  return Object.entries(ROW_SCHEMAS).flatMap(([tableName, schema]) =>
    Object.entries(schema.describe().fields).flatMap(([name, description]) =>
      flattenField(tableName, snakeCase(name), description as FieldDescription),
    ),
  );
}
