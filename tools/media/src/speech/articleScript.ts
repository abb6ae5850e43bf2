import type { UntimedSegment } from '../../../../server/src/features/content/mindSessions/audioTimings';

const BLOCK_PAUSE_SEC = 1.4;
const BLOCK_SEPARATOR_PATTERN = /\n{2,}|\n(?=(?:-|\d+\.) )|(?<=^## .*)\n/m;
const MARKDOWN_MARKER_PATTERN = /^(?:##|>|-|\d+\.) |\*\*/gm;

/** Returns one segment for each heading, paragraph, list item and caution of the library's Markdown subset. */
export function convertMarkdownToScript(markdown: string): UntimedSegment[] {
  return markdown
    .trim()
    .split(BLOCK_SEPARATOR_PATTERN)
    .map(block => ({
      text: block.replace(MARKDOWN_MARKER_PATTERN, '').replaceAll('\n', ' '),
      pauseSec: BLOCK_PAUSE_SEC,
    }));
}
