import { afterAll, describe, expect, it } from 'vitest';

import { runScript } from '../../../test/support/runScript';
import { createTemporaryDatabase } from '../../../test/support/temporaryDatabase';
import { loadChatTopics } from '../features/content/chatTopics/loadChatTopics';
import { seedContent } from '../features/content/seedContent';

const { url, database, drop } = await createTemporaryDatabase();
await seedContent(database, { chat_topics: loadChatTopics() });
afterAll(drop);

describe('the chat:try command', () => {
  it('prints one JSON line for each input line, including an empty one', async () => {
    const { stdout } = await runScript(
      'server/src/cli/tryChat.ts',
      [],
      { DATABASE_URL: url },
      'nausea\r\n\r\ntemp 38,4',
    );
    expect(
      stdout
        .trim()
        .split('\n')
        .map(line => JSON.parse(line)),
    ).toEqual([
      { topics: ['nausea'], urgent: false, declinedDrugAdvice: false },
      { topics: [], urgent: false, declinedDrugAdvice: false },
      { topics: [expect.any(String)], urgent: true, declinedDrugAdvice: false },
    ]);
  });
});
