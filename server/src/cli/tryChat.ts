import { createInterface } from 'node:readline';

import { createChatIndex, matchMessage } from '@sorrel/domain';

import { withDatabase } from '../database/connection';
import { listContentItems } from '../features/content/contentItems';
import { createContentStore } from '../features/content/contentStore';
import { environmentSchema, readEnvironment } from '../settings';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { DATABASE_URL } = readEnvironment(environmentSchema.pick(['DATABASE_URL']));
  const storedTopics = await withDatabase(DATABASE_URL, database =>
    listContentItems(createContentStore(database), 'chat-topics', console),
  );
  if (storedTopics.length === 0) {
    throw new Error('The database at DATABASE_URL has no chat topics. Run "npm run db:setup" first.');
  }
  const index = createChatIndex(storedTopics);

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const { topics, urgent, declinedDrugAdvice } = matchMessage(line, index);
    console.log(JSON.stringify({ topics: topics.map(topic => topic.id), urgent, declinedDrugAdvice }));
  }
});
