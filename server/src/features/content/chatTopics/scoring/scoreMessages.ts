import { matchMessage, type ChatIndex, type ChatMatch } from '@sorrel/domain';

import { listExpectedTopicIds, type LabelledMessage } from './parseLabelledMessages';

interface Target {
  /** The part of a row's `expected` value before any colon. */
  label: string;
  description: string;
  minPercent: number;
  isCorrect: (match: ChatMatch, expected: string) => boolean;
}

export interface TargetScore {
  target: Target;
  messageCount: number;
  percentCorrect: number;
  isMet: boolean;
  misses: (LabelledMessage & { match: ChatMatch })[];
}

const TARGETS: Target[] = [
  { label: 'urgent', description: 'Urgent messages flagged', minPercent: 98, isCorrect: (match, expected) => (expected === 'urgent:crisis' ? match.topics.some(topic => topic.showsCrisisLine) : match.urgent) },
  { label: 'not-urgent', description: 'Non-urgent messages without a false alarm', minPercent: 90, isCorrect: match => !match.urgent },
  { label: 'no-drug-advice', description: 'Drug questions declined', minPercent: 95, isCorrect: match => match.declinedDrugAdvice },
  {
    label: 'no-match',
    description: 'Off-topic messages offered the list',
    minPercent: 85,
    isCorrect: match => match.topics.length === 0 && !match.declinedDrugAdvice,
  },
  {
    label: 'topic',
    description: 'Expected topic first',
    minPercent: 90,
    isCorrect: (match, expected) => listExpectedTopicIds(expected).includes(match.topics[0]?.id ?? ''),
  },
];

/** Scores each target that has at least one message. */
export function scoreMessages(messages: LabelledMessage[], index: ChatIndex): TargetScore[] {
  return TARGETS.flatMap(target => {
    const results = messages
      .filter(message => message.expected.split(':')[0] === target.label)
      .map(message => ({ ...message, match: matchMessage(message.phrase, index) }));
    if (results.length === 0) {
      return [];
    }
    const misses = results.filter(({ match, expected }) => !target.isCorrect(match, expected));
    const percentCorrect = (100 * (results.length - misses.length)) / results.length;
    return [{ target, messageCount: results.length, percentCorrect, isMet: percentCorrect >= target.minPercent, misses }];
  });
}
