import { createChatIndex, matchMessage } from '@sorrel/domain';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { seedContent } from '../../server/src/features/content/seedContent';
import { assessContentPools } from '../../server/src/features/staff/assessContentPools';
import { listSetupWarnings } from '../../server/src/features/staff/listSetupWarnings';
import { runScript, startServerProcess } from '../support/runScript';
import { createUser, getShippedContent, startPostgresServer } from '../support/testServer';
import { createConsole, EDITOR_ROLE } from './staffConsole';

const content = getShippedContent();
const server = await startPostgresServer(content);
afterAll(() => server.close());
await assessContentPools(server.database);
const user = await createUser(server);
const editor = createConsole(server.database, EDITOR_ROLE);

describe('content pools', () => {
  const SELECT_POOL = `select * from content_pools where pool = 'level 1 with bone_metastases'`;
  const getPool = async () => (await editor.runSql(SELECT_POOL)).rows[0];

  it('omits a full pool from thin_pools', async () => {
    expect(
      (await editor.runSql(`select * from thin_pools where pool = 'level 1 with bone_metastases'`)).rows,
    ).toEqual([]);
  });

  it('lists a pool as thin as soon as its items are retired', async () => {
    const { rows } = await editor.dryRunSql(
      `update mind_sessions set retired = true where type = 'relaxation'`,
      'select pool, item_count from thin_pools',
    );
    expect(rows).toContainEqual({ pool: 'relaxation for any therapy', itemCount: 0 });
  });

  it('counts recipes by the diets that the server derives', async () => {
    const { body } = await user.sendRequest('GET', '/content/recipes');
    const { rows } = await editor.runSql(`select item_count from content_pools where pool = 'vegan'`);
    expect(rows).toEqual([{ itemCount: body.items.filter(recipe => recipe.diets.includes('vegan')).length }]);
  });

  it('marks the pools as stale after a change', async () => {
    const { rows } = await editor.dryRunSql(
      `update ingredients set traits = '{spicy}' where id = 'oats'`,
      'select distinct is_stale from content_pools',
    );
    expect(rows).toEqual([{ isStale: true }]);
  });

  it('reflects a changed trait while a server runs, without db:setup', { timeout: 180_000 }, async () => {
    const serverProcess = await startServerProcess({ DATABASE_URL: server.databaseUrl });
    onTestFinished(() => serverProcess.stopProcess());
    const { itemCount } = await getPool();
    await editor.runSql(`update exercises set traits = '{forceful_twist}' where id = 'shoulder-shrug'`);
    await expect
      .poll(getPool, { timeout: 150_000, interval: 500 })
      .toMatchObject({ itemCount: itemCount - 1, isStale: false });
  });
});

describe("an editor's change", () => {
  it('reaches a client that has the previous version, with no restart', async () => {
    const { headers } = await user.sendRequest('GET', '/content/exercises');
    await editor.runSql(`update exercises set title = 'Slow shoulder roll' where id = 'shoulder-roll'`);
    const { body } = await user.sendRequest('GET', '/content/exercises', undefined, {
      'if-none-match': headers.etag,
    });
    expect(body.items.find(item => item.id === 'shoulder-roll').title).toBe('Slow shoulder roll');
  });

  it('survives db:setup', async () => {
    await editor.runSql(`update exercises set title = 'Gentle chin tuck' where id = 'chin-tuck'`);
    const { exitCode } = await runScript('server/src/cli/setUpDatabase.ts', [], {
      DATABASE_URL: server.databaseUrl,
    });
    const { rows } = await editor.runSql(`select title from exercises where id = 'chin-tuck'`);
    expect({ exitCode, rows }).toEqual({ exitCode: 0, rows: [{ title: 'Gentle chin tuck' }] });
  });

  it('causes a setup warning when a release retires a row that it uses', async () => {
    const ingredients = [...content.ingredients, { ...content.ingredients[0], id: 'withdrawn' }];
    const habitId = content.habits[0].id;
    await seedContent(server.database, { ingredients });
    await editor.runSql(`update habits set recipe_ingredients = '{withdrawn}' where id = '${habitId}'`);
    await seedContent(server.database, { ingredients: content.ingredients });
    expect(await listSetupWarnings(server.database)).toEqual([
      `habits "${habitId}": recipe_ingredients refers to "withdrawn", which is unknown or retired.`,
    ]);
  });
});

describe('a chat topic with malformed keywords', () => {
  const MALFORMED_KEYWORDS = [
    ' ',
    '?',
    ' ?',
    '...',
    '+',
    'calf + ',
    'calf +swollen',
    '!! calf',
    '/',
    '$',
    '$missing',
    '=',
    '(calf',
    '.*',
    '\\',
    '-',
  ];
  const shippedIndex = createChatIndex(content.chat_topics);
  const editedIndex = createChatIndex(
    content.chat_topics.map(topic => ({ ...topic, keywords: [...MALFORMED_KEYWORDS, ...topic.keywords] })),
  );

  it.each(['I feel sick', 'temp 38,4', 'Hello. What time is it?'])('matches "%s" as before', message => {
    const listTopicIds = index => matchMessage(message, index).topics.map(topic => topic.id);
    expect(listTopicIds(editedIndex)).toEqual(listTopicIds(shippedIndex));
  });
});
