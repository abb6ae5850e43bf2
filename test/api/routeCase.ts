import type { Access } from '../../server/src/http/accessControl';
import type { createUser } from '../support/testServer';

/** Put this in the owner's private data. No reply to another user may contain it. */
export const PRIVATE_TEXT = 'private text of the owner';

interface RouteRequest {
  /** Defaults to the route's path. */
  url?: string;
  payload?: object;
}

interface RouteCase {
  access: Access;
  /** A valid request aimed at the data of `owner`, which it creates if necessary. */
  prepareRequest?(owner: Awaited<ReturnType<typeof createUser>>): RouteRequest | Promise<RouteRequest>;
}

/** Keyed by method and OpenAPI path. Every file in routeCases/ exports one, and every route needs an entry. */
export type RouteCases = Record<string, RouteCase>;

export function createCollectionCases(
  name: string,
  record: object,
  { isDeletable = false } = {},
): RouteCases {
  const deletion: RouteCase = {
    access: 'anyLicence',
    async prepareRequest(owner) {
      await owner.sendRequest('PUT', `/${name}`, record);
      return { url: `/${name}/${record.id}` };
    },
  };
  return {
    [`GET /${name}`]: { access: 'anyLicence' },
    [`PUT /${name}`]: {
      access: 'anyLicence',
      prepareRequest: owner => ({ payload: { ...record, userId: owner.id } }),
    },
    ...(isDeletable && { [`DELETE /${name}/{id}`]: deletion }),
  };
}
