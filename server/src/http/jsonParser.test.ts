import { afterAll, expect, it } from 'vitest';

import { buildQuestion } from '../../../test/support/appointmentFixtures';
import { createUser, startMemoryServer } from '../../../test/support/testServer';

const JSON_HEADERS = { 'content-type': 'application/json' };

const server = await startMemoryServer();
afterAll(() => server.close());

async function putQuestionBytes(bytes) {
  const user = await createUser(server);
  return user.sendRequest('PUT', '/questions', bytes, JSON_HEADERS);
}

const questionJson = JSON.stringify(buildQuestion({ text: 'Is a café safe?' }));

it('refuses a Latin-1 body instead of storing replacement characters', async () => {
  const { body } = await putQuestionBytes(Buffer.from(questionJson, 'latin1'));
  expect(body).toEqual({ code: 'invalid_request', message: 'The request body is not valid UTF-8' });
});

it('accepts UTF-8 with a byte order mark', async () => {
  const { body } = await putQuestionBytes(Buffer.from(`\ufeff${questionJson}`));
  expect(body.text).toBe('Is a café safe?');
});

it('accepts a JSON content type without a body on a route that takes none', async () => {
  const user = await createUser(server);
  const { body: question } = await user.sendRequest('PUT', '/questions', buildQuestion());
  const { status } = await user.sendRequest('DELETE', `/questions/${question.id}`, undefined, JSON_HEADERS);
  expect(status).toBe(204);
});
