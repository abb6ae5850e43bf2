import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { createChatIndex } from '@sorrel/domain';

import { loadChatTopics } from '../loadChatTopics';
import { parseLabelledMessages } from '../scoring/parseLabelledMessages';
import { trainClassifier } from './trainClassifier';

const REGRESSION_MESSAGES_URL = new URL('../scoring/regressionMessages.tsv', import.meta.url);
const TRAINING_DIRECTORY_URL = new URL('messages/', import.meta.url);
/** Relative to the repository root, the working directory of `npm run`. */
const WEIGHTS_PATH = 'packages/domain/src/chat/classifier/weights.json';

const trainingUrls = readdirSync(TRAINING_DIRECTORY_URL)
  .sort()
  .map(fileName => new URL(fileName, TRAINING_DIRECTORY_URL));
const messages = [REGRESSION_MESSAGES_URL, ...trainingUrls].flatMap(url => parseLabelledMessages(readFileSync(url, 'utf8')));
const weights = trainClassifier(messages, createChatIndex(loadChatTopics()));
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(weights, null, 2)}\n`);
console.log(`Trained on ${messages.length} messages and wrote ${WEIGHTS_PATH}`);
