import { CONTENT_SCHEMAS, CONTENT_TYPES } from '@sorrel/domain';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';

import { createUser, getShippedContent, startMemoryServer, startPostgresServer } from '../../../../test/support/testServer';
import { TABLES_BY_TYPE } from './contentItems';
import { seedContent } from './seedContent';

const content = getShippedContent();
const server = await startPostgresServer(content);
const user = await createUser(server);
afterAll(() => server.close());

async function listItems(type) {
  return (await user.sendRequest('GET', `/content/${type}`)).body.items;
}

async function findItem(type, id) {
  return (await listItems(type)).find(item => item.id === id);
}

describe('content routes', () => {
  it.each(CONTENT_TYPES)('serves every shipped item of %s in its schema', async type => {
    const validItems = (await listItems(type)).filter(item => CONTENT_SCHEMAS[type].isValidSync(item, { strict: true }));
    expect(validItems).toHaveLength(content[TABLES_BY_TYPE[type]].length);
  });

  it('answers an unchanged catalogue with 304', async () => {
    const { headers } = await user.sendRequest('GET', '/content/recipes');
    expect((await user.sendRequest('GET', '/content/recipes', undefined, { 'if-none-match': headers.etag })).status).toBe(304);
  });

  it('compresses the recipes to 600 kB or less', async () => {
    const { bytes } = await user.sendRequest('GET', '/content/recipes', undefined, { 'accept-encoding': 'gzip' });
    expect(bytes.length).toBeLessThanOrEqual(600_000);
  });

  it('answers a Range request for every media address in the content', async () => {
    const mediaUrls = JSON.stringify(content).match(/(?<=")\/media\/[^"]+/g);
    const statuses = new Set();
    for (const url of mediaUrls) {
      statuses.add((await server.api.inject({ url, headers: { range: 'bytes=0-9' } })).statusCode);
    }
    expect(statuses).toEqual(new Set([206]));
  });

  it('derives the allergens again when an editor changes a recipe', async () => {
    const { id } = (await listItems('recipes')).find(recipe => recipe.diets.includes('peanut_free'));
    const line = JSON.stringify([{ ingredientId: 'peanut-butter', qty: 10, unit: 'g' }]);
    await sql`update recipes set ingredients = ingredients || ${line}::jsonb where id = ${id}`.execute(server.database);
    expect((await findItem('recipes', id)).allergens).toContain('peanut');
  });

  it('skips a malformed row and serves the others', async () => {
    const [first, second] = content.recipes;
    const standIn = await startMemoryServer({ ...content, recipes: [{ ...first, ingredients: 'flour' }, second] });
    const { body } = await (await createUser(standIn)).sendRequest('GET', '/content/recipes');
    await standIn.close();
    expect(body.items.map(({ id }) => id)).toEqual([second.id]);
  });
});

describe('seeding', () => {
  const [first, second, third] = content.exercises;

  it("never overwrites an editor's change", async () => {
    await sql`update exercises set title = 'Edited' where id = ${first.id}`.execute(server.database);
    await seedContent(server.database, { exercises: content.exercises });
    expect((await findItem('exercises', first.id)).title).toBe('Edited');
  });

  it('updates a row that no editor has changed', async () => {
    await seedContent(server.database, { exercises: content.exercises.with(1, { ...second, title: 'Released' }) });
    expect((await findItem('exercises', second.id)).title).toBe('Released');
  });

  it('retires a row that is no longer in the files', async () => {
    await seedContent(server.database, { exercises: content.exercises.toSpliced(2, 1) });
    expect(await findItem('exercises', third.id)).toBeUndefined();
  });
});
