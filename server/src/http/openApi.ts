import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { API_ERRORS } from '@sorrel/domain';
import type { FastifySchema } from 'fastify';
import mapValues from 'lodash/mapValues';
import {
  isSchema,
  object,
  string,
  type Schema,
  type SchemaDescription,
  type SchemaFieldDescription,
} from 'yup';

const errorSchema = object({
  code: string().required().oneOf(Object.keys(API_ERRORS)),
  message: string().required(),
});

function convertDescription(description: SchemaFieldDescription): Record<string, unknown> {
  const { type, nullable, oneOf } = description as SchemaDescription;
  const jsonSchema: Record<string, unknown> = {};
  if (type !== 'mixed') {
    jsonSchema.type = nullable ? [type, 'null'] : type;
  }
  if (oneOf.length > 0) {
    jsonSchema.enum = nullable ? [...oneOf, null] : oneOf;
  }
  if ('innerType' in description) {
    jsonSchema.items = convertDescription(description.innerType as SchemaFieldDescription);
  }
  if ('fields' in description) {
    const { fields } = description;
    jsonSchema.properties = mapValues(fields, convertDescription);
    jsonSchema.required = Object.keys(fields).filter(name => !(fields[name] as SchemaDescription).optional);
  }
  return jsonSchema;
}

function convertSchema(value: unknown): unknown {
  return isSchema(value) ? convertDescription((value as Schema).describe()) : value;
}

/** Generates the OpenAPI document from the yup schemas that validate requests. */
export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Sorrel API', version: '1' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  },
  transform: ({ schema, url, route }) => {
    const access = route.config?.access ?? 'activeLicence';
    const responses = { ...(schema.response ?? { '2XX': { description: 'Success' } }), '4XX': errorSchema };
    const converted = {
      ...mapValues(schema, convertSchema),
      response: mapValues(responses, convertSchema),
      security: access === 'public' ? [] : [{ accessToken: [] }],
      'x-access': access,
    };
    return { url, schema: converted as FastifySchema };
  },
};
