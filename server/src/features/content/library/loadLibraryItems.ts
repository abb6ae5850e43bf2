import {
  createEnumField,
  createEnumListField,
  createIntegerField,
  LIBRARY_FORMATS,
  libraryItemSchema,
  SIDE_EFFECTS,
  THERAPY_PHASES,
  VERDICTS,
  type LibraryFormat,
  type LibraryItem,
} from '@sorrel/domain';
import { string, type InferType } from 'yup';

import { CONTENT_DIRECTORY, findMediaUrl, loadMarkdownEntries } from '../contentFiles';

const DEFAULT_SORT_INDEX = 1000;
const WORDS_PER_MINUTE: Record<LibraryFormat, number> = { text: 180, audio: 150, video: 150 };
const MEDIA_EXTENSIONS = { audio: 'm4a', video: 'mp4' } as const;

/** The front matter and body of one file below `content/library`. */
export const libraryEntrySchema = libraryItemSchema.omit(['minutes', 'mediaUrl', 'imageUrl']).shape({
  format: createEnumField(LIBRARY_FORMATS).default('text'),
  sortIndex: createIntegerField(1, DEFAULT_SORT_INDEX).default(DEFAULT_SORT_INDEX),
  /** The transcript, for the formats `audio` and `video`. */
  body: string().required(),
  therapyTags: createEnumListField(THERAPY_PHASES).default([]),
  sideEffects: createEnumListField(SIDE_EFFECTS).default([]),
  verdict: createEnumField(VERDICTS).nullable().default(null),
  suggestion: string().nullable().default(null),
});
type LibraryEntry = InferType<typeof libraryEntrySchema>;

/** Markdown markers such as `##` and `-` do not count as words. */
function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter(token => /[\p{L}\p{N}]/u.test(token)).length;
}

export function createLibraryItem(entry: LibraryEntry, contentDirectory: string): LibraryItem {
  const { id, format, body } = entry;
  return {
    ...entry,
    minutes: Math.max(1, Math.round(countWords(body) / WORDS_PER_MINUTE[format])),
    mediaUrl: format === 'text' ? null : findMediaUrl(`library/${id}.${MEDIA_EXTENSIONS[format]}`, contentDirectory),
    imageUrl: findMediaUrl(`library/${id}.webp`, contentDirectory),
  };
}

export function loadLibraryItems(): LibraryItem[] {
  return loadMarkdownEntries('library', libraryEntrySchema).map(entry =>
    createLibraryItem(entry, CONTENT_DIRECTORY),
  );
}
