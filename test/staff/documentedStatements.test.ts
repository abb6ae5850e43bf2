import { readFileSync } from 'node:fs';

import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';

import { createUser, getShippedContent, startPostgresServer } from '../support/testServer';
import { createConsole, EDITOR_ROLE, MODERATOR_ROLE } from './staffConsole';

const EXAMPLE_POST_ID = '11111111-1111-4111-8111-111111111111';
const EXAMPLE_COMMENT_ID = '22222222-2222-4222-8222-222222222222';

const server = await startPostgresServer(getShippedContent());
afterAll(() => server.close());
const user = await createUser(server);
await user.sendRequest('POST', '/community/groups/chemotherapy/posts', {
  id: EXAMPLE_POST_ID,
  body: 'Hello',
});
await user.sendRequest('POST', `/posts/${EXAMPLE_POST_ID}/comments`, {
  id: EXAMPLE_COMMENT_ID,
  body: 'Discount tea',
});

const ownerRole = (await sql`select current_user`.execute(server.database)).rows[0].currentUser;
const ROLES_BY_HEADING = { Editors: EDITOR_ROLE, Moderators: MODERATOR_ROLE, Operators: ownerRole };

function listStatements(markdown) {
  const blocks = [...markdown.matchAll(/^```sql\n(.*?)^```/gms)];
  return blocks.flatMap(([, block]) => block.split(';\n').filter(Boolean));
}

const page = readFileSync(new URL('../../docs/staff.md', import.meta.url), 'utf8');
const examples = Object.entries(ROLES_BY_HEADING).flatMap(([heading, role]) => {
  const section = page.split(/^## /m).find(text => text.startsWith(heading));
  return listStatements(section).map(statement => ({ role, statement }));
});

describe('docs/staff.md', () => {
  it('has a role for every statement', () => {
    expect(examples.map(example => example.statement)).toEqual(listStatements(page));
  });

  it.each(examples)('runs as $role: $statement', async ({ role, statement }) => {
    const { numAffectedRows } = await createConsole(server.database, role).runSql(statement);
    // Undefined for a select; 0 for a write whose example id no longer exists.
    expect(numAffectedRows).not.toBe(0n);
  });

  it.each([
    ['recipes', 'grated-pear-porridge-for-one'],
    ['library', 'a-bag-for-long-visits'],
    ['reading-links', 'example-trust-travel'],
  ])('adds an item that the API serves in %s', async (type, id) => {
    const { body } = await user.sendRequest('GET', `/content/${type}`);
    expect(body.items.map(item => item.id)).toContain(id);
  });
});
