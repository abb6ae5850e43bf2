export interface LabelledMessage {
  phrase: string;
  /** `urgent`, `urgent:crisis`, `not-urgent`, `no-drug-advice`, `no-match`, or `topic:` and comma-separated ids. */
  expected: string;
}

const EXPECTED_PATTERN = /^(urgent(:crisis)?|not-urgent|no-drug-advice|no-match|topic:[a-z0-9-]+(,[a-z0-9-]+)*)$/;

/** The topics of which any one may come first. Empty for a label of another kind. */
export function listExpectedTopicIds(expected: string): string[] {
  const [kind, topicIds = ''] = expected.split(':');
  return kind === 'topic' ? topicIds.split(',') : [];
}

/** Parses `phrase<TAB>expect` rows. A header row, blank lines and further columns are ignored. */
export function parseLabelledMessages(tsv: string): LabelledMessage[] {
  return tsv.split('\n').flatMap((line, index) => {
    const [phrase = '', expected = ''] = line.split('\t').map(cell => cell.trim());
    if (line.trim() === '' || (index === 0 && expected === 'expect')) {
      return [];
    }
    if (!EXPECTED_PATTERN.test(expected)) {
      throw new Error(
        `line ${index + 1}: expect must be urgent, urgent:crisis, not-urgent, no-drug-advice, no-match or topic:<id>, not "${expected}"`,
      );
    }
    return [{ phrase, expected }];
  });
}
