import { afterAll, describe, expect, it } from 'vitest';

import { loadCommunityGroups } from '../../server/src/features/content/communityGroups/loadCommunityGroups';
import { createRequester, createUser, startPostgresServer } from '../support/testServer';
import { ALL_ROUTE_CASES } from './allRouteCases';

const server = await startPostgresServer({ community_groups: loadCommunityGroups() });
afterAll(() => server.close());

const JSON_HEADERS = { 'content-type': 'application/json' };
const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '7',
  '{"__proto__":{}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
];
const UNUSUAL_VALUES = [
  null,
  1e300,
  -1,
  0.5,
  true,
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x'.repeat(5000),
  [[]],
  [null],
  { toString: 1 },
];

const writeCases = ALL_ROUTE_CASES.filter(({ method }) => ['POST', 'PUT', 'PATCH'].includes(method));
const sendAnonymously = createRequester(server);

describe.each(writeCases)('$route', ({ route, method, prepareRequest }) => {
  const operation = server.api.swagger().paths[route.split(' ')[1]][method.toLowerCase()];
  const fieldNames = Object.keys(operation.requestBody?.content['application/json'].schema.properties ?? {});

  it('refuses a malformed body with a 4xx', async () => {
    const user = await createUser(server);
    const { url } = await prepareRequest(user);
    for (const body of fieldNames.length > 0 ? MALFORMED_BODIES : ['{']) {
      const { status } = await user.sendRequest(method, url, body, JSON_HEADERS);
      expect(String(status), body.slice(0, 20)).toMatch(/^4/);
    }
  });

  if (fieldNames.length > 0) {
    it('never answers an unusual field value with a 500', async () => {
      const user = await createUser(server);
      const sendRequest = createRequester(server, user.tokens.accessToken);
      const { url, payload } = await prepareRequest(user);
      for (const name of [...fieldNames, 'toString']) {
        for (const value of UNUSUAL_VALUES) {
          const { status } = await sendRequest(
            method,
            url,
            JSON.stringify({ ...payload, [name]: value }),
            JSON_HEADERS,
          );
          expect(status, `${name}: ${JSON.stringify(value).slice(0, 20)}`).toBeLessThan(500);
        }
      }
    });
  }
});

describe('error replies', () => {
  it('names a wrongly typed field without quoting its value', async () => {
    const { body } = await sendAnonymously('POST', '/auth/login', {
      email: 'a@example.com',
      password: 12_345_678,
    });
    expect(body).toEqual({ code: 'invalid_request', message: 'body.password must be of type string' });
  });

  it('refuses an oversized body', async () => {
    const response = await sendAnonymously('POST', '/auth/login', { email: 'x'.repeat(100_000) });
    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('refuses a body that is not JSON', async () => {
    const response = await sendAnonymously('POST', '/auth/login', 'text', { 'content-type': 'text/plain' });
    expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_media_type' } });
  });

  it.each(['/unknown', '/media/unknown.webp'])('answers %s without quoting the path', async path => {
    expect((await sendAnonymously('GET', path)).body).toEqual({ code: 'not_found', message: 'Not found' });
  });

  it('refuses a malformed URL', async () => {
    expect(await sendAnonymously('GET', '/content/%E0%A4%A')).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });
});
