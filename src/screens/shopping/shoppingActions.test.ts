import { buildShoppingList, shoppingItemCollection, shoppingRecipeCollection } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { buildIngredient, buildRecipe } from '../../../test/support/recipeFixtures';
import { setUpStandInBackend } from '../../../test/support/standInBackend';
import {
  addItem,
  addRecipeToList,
  clearCheckedEntries,
  clearList,
  removeRecipeFromList,
  toggleItem,
  toggleLine,
} from './shoppingActions';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

const porridge = buildRecipe({
  ingredients: [buildIngredient({ qty: 200 }), buildIngredient({ name: 'rye', qty: 50 })],
});
const flapjacks = buildRecipe({ id: 'flapjacks', ingredients: [buildIngredient({ qty: 150 })] });

/** Each call returns a later time, so the order of the writes in a test is their order in time. */
function advanceClock() {
  server.clock.advanceBy({ seconds: 1 });
  return server.clock.now();
}

async function loadList({ session: { records } }) {
  return buildShoppingList(
    await records.listRecords(shoppingRecipeCollection),
    await records.listRecords(shoppingItemCollection),
  );
}

async function listRows(phone) {
  const { lines, items } = await loadList(phone);
  return [...lines, ...items].map(
    row => `[${row.isChecked ? 'x' : ' '}] ${row.text ?? `${row.amount} ${row.name}`}`,
  );
}

function addRecipe(phone, recipe, servings = 2) {
  return addRecipeToList(phone.session, { recipe, servings }, advanceClock());
}

async function toggleIngredient(phone, name) {
  const line = (await loadList(phone)).lines.find(candidate => candidate.name === name);
  await toggleLine(phone.session, line, advanceClock());
}

async function createPhoneWithPorridge() {
  const { user, phone } = await createUserWithPhone();
  await addRecipe(phone, porridge);
  return { user, phone };
}

describe('one phone', () => {
  it('changes the servings when a listed recipe is added again', async () => {
    const { phone } = await createPhoneWithPorridge();
    await addRecipe(phone, porridge, 4);
    expect(await listRows(phone)).toEqual(['[ ] 400 g oats', '[ ] 100 g rye']);
  });

  it("subtracts only a removed recipe's share", async () => {
    const { phone } = await createPhoneWithPorridge();
    await addRecipe(phone, flapjacks);
    await removeRecipeFromList(phone.session, porridge.id, advanceClock());
    expect(await listRows(phone)).toEqual(['[ ] 150 g oats']);
  });

  it('unchecks an own item that is typed again in another case and spacing', async () => {
    const { phone } = await createUserWithPhone();
    await addItem(phone.session, 'Mint tea', advanceClock());
    await toggleItem(phone.session, (await loadList(phone)).items[0], advanceClock());
    await addItem(phone.session, ' mint  TEA ', advanceClock());
    expect(await listRows(phone)).toEqual(['[ ] Mint tea']);
  });

  it('clears only what is checked', async () => {
    const { phone } = await createPhoneWithPorridge();
    await addItem(phone.session, 'Tea', advanceClock());
    await toggleItem(phone.session, (await loadList(phone)).items[0], advanceClock());
    await toggleIngredient(phone, 'oats');
    await clearCheckedEntries(phone.session, advanceClock());
    expect(await listRows(phone)).toEqual(['[ ] 50 g rye']);
  });

  it('empties the whole list', async () => {
    const { phone } = await createPhoneWithPorridge();
    await addItem(phone.session, 'Tea', advanceClock());
    await clearList(phone.session, advanceClock());
    expect(await listRows(phone)).toEqual([]);
  });
});

describe.each(['first', 'second'])('two offline phones, of which the %s reconnects earlier', earlierPhone => {
  /** Both phones start with the porridge listed. Returns the rows on which they converge after `editOffline`. */
  async function mergeOfflineEdits(editOffline) {
    const { user, phone: first } = await createPhoneWithPorridge();
    await first.synchronize();
    const second = await addPhone(user);
    first.device.isOffline = true;
    second.device.isOffline = true;
    await editOffline(first, second);

    for (const phone of earlierPhone === 'first' ? [first, second, first] : [second, first, second]) {
      phone.device.isOffline = false;
      await phone.synchronize();
    }
    expect(await listRows(second)).toEqual(await listRows(first));
    return listRows(first);
  }

  it('keeps the checks of both', async () => {
    const rows = await mergeOfflineEdits(async (first, second) => {
      await toggleIngredient(first, 'oats');
      await toggleIngredient(second, 'rye');
    });
    expect(rows).toEqual(['[x] 200 g oats', '[x] 50 g rye']);
  });

  it('counts a recipe that both added once', async () => {
    const rows = await mergeOfflineEdits(async (first, second) => {
      await addRecipe(first, flapjacks);
      await addRecipe(second, flapjacks);
    });
    expect(rows).toEqual(['[ ] 350 g oats', '[ ] 50 g rye']);
  });

  it('does not let a check cover servings that the other phone added', async () => {
    const rows = await mergeOfflineEdits(async (first, second) => {
      await addRecipe(first, porridge, 3);
      await toggleIngredient(second, 'oats');
    });
    expect(rows).toEqual(['[ ] 100 g oats', '[ ] 75 g rye']);
  });

  it('does not restore a removed recipe through a later check', async () => {
    const rows = await mergeOfflineEdits(async (first, second) => {
      await removeRecipeFromList(first.session, porridge.id, advanceClock());
      await toggleIngredient(second, 'oats');
    });
    expect(rows).toEqual([]);
  });

  it('does not apply a check to a recipe that was removed and added again', async () => {
    const rows = await mergeOfflineEdits(async (first, second) => {
      await removeRecipeFromList(first.session, porridge.id, advanceClock());
      await addRecipe(first, porridge);
      await toggleIngredient(second, 'oats');
    });
    expect(rows).toEqual(['[ ] 200 g oats', '[ ] 50 g rye']);
  });

  it('keeps what one phone added while the other emptied the list', async () => {
    const rows = await mergeOfflineEdits(async (first, second) => {
      await addRecipe(first, flapjacks);
      await addItem(first.session, 'Tea', advanceClock());
      await clearList(second.session, advanceClock());
    });
    expect(rows).toEqual(['[ ] 150 g oats', '[ ] Tea']);
  });
});
