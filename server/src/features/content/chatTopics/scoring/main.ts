import { readFileSync } from 'node:fs';

import { createChatIndex } from '@sorrel/domain';

import { loadChatTopics } from '../loadChatTopics';
import { parseLabelledMessages } from './parseLabelledMessages';
import { scoreMessages, type TargetScore } from './scoreMessages';

function printScore({ target, messageCount, percentCorrect, isMet, misses }: TargetScore): void {
  const result = `${messageCount - misses.length}/${messageCount}, ${percentCorrect.toFixed(1)} %`;
  console.log(`${isMet ? 'PASS' : 'FAIL'} ${target.description}: ${result} (target ${target.minPercent} %)`);
  for (const { phrase, expected, match } of misses) {
    const outcomes = [...match.topics.map(topic => topic.id), ...(match.declinedDrugAdvice ? ['declined'] : [])];
    console.log(`  ${phrase}\t${expected}\t${outcomes.join(', ') || 'no match'}`);
  }
}

function scoreFiles(filePaths: string[]): TargetScore[] {
  const messages = filePaths.flatMap(filePath => parseLabelledMessages(readFileSync(filePath, 'utf8')));
  if (messages.length === 0) {
    throw new Error('No messages to score. Usage: npm run -s chat:score -- FILE.tsv...');
  }
  return scoreMessages(messages, createChatIndex(loadChatTopics()));
}

try {
  const scores = scoreFiles(process.argv.slice(2));
  scores.forEach(printScore);
  process.exitCode = scores.every(score => score.isMet) ? 0 : 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
