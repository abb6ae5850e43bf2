import { COLLECTIONS, progressCollection, type Collection, type Progress } from '@sorrel/domain';
import { array, object, string, type Schema } from 'yup';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { uuidParamsSchema } from '../../http/routeSchemas';
import { applyUnlockRule } from './applyUnlockRule';
import { writeRecord } from './writeRecord';

const keyRangeSchema = object({
  from: string().max(200),
  before: string().min(1, 'before must not be empty').max(200),
});

function registerCollectionRoutes(
  api: Api,
  dependencies: Dependencies,
  collection: Collection<unknown>,
): void {
  const { name, schema } = collection;
  // Writes that were queued before the licence expired are still accepted.
  const config = { access: 'anyLicence' } as const;

  api.get(
    `/${name}`,
    {
      config,
      schema: {
        summary: `List own ${name} by key range`,
        querystring: keyRangeSchema,
        response: { 200: object({ items: array(schema).required() }) },
      },
    },
    async ({ caller, query }) => ({
      items: await dependencies.stores.records.listValues(caller.userId, name, query),
    }),
  );

  api.put(
    `/${name}`,
    {
      config,
      schema: {
        summary: `Merge one record into own ${name}`,
        body: schema,
        response: { 200: schema.nullable() as Schema<unknown> },
      },
    },
    async ({ caller, body, log }) => {
      const value =
        name === progressCollection.name
          ? await applyUnlockRule(dependencies, caller.userId, body as Progress, log)
          : body;
      return writeRecord(dependencies, caller.userId, collection, collection.getKey(value), value);
    },
  );

  if (collection.isDeletable) {
    api.delete(
      `/${name}/:id`,
      { config, schema: { summary: `Delete one record from own ${name}`, params: uuidParamsSchema } },
      async ({ caller, params }, reply) => {
        await writeRecord(dependencies, caller.userId, collection, params.id, null);
        return reply.status(204).send();
      },
    );
  }
}

export function registerRecordRoutes(api: Api, dependencies: Dependencies): void {
  for (const collection of COLLECTIONS) {
    registerCollectionRoutes(api, dependencies, collection);
  }
}
