import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { ValidationError, type Schema } from 'yup';

export const CONTENT_DIRECTORY = path.resolve(import.meta.dirname, '../../../../content');

function listFiles(directoryName: string, extension: string): string[] {
  return readdirSync(path.join(CONTENT_DIRECTORY, directoryName), { encoding: 'utf8', recursive: true })
    .filter(fileName => fileName.endsWith(extension))
    .sort()
    .map(fileName => path.join(directoryName, fileName));
}

function readContentFile(filePath: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8');
}

function validateEntry<Entry>(entry: unknown, schema: Schema<Entry>, location: string): Entry {
  try {
    return schema.validateSync(entry, { abortEarly: false });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new Error(`content/${location}: ${error.errors.join('; ')}`, { cause: error });
    }
    throw error;
  }
}

/** Reads every YAML file below `content/<directoryName>`. Each file holds a list of entries. */
export function loadYamlEntries<Entry>(directoryName: string, schema: Schema<Entry>): Entry[] {
  return listFiles(directoryName, '.yaml').flatMap(filePath => {
    const entries: unknown = parse(readContentFile(filePath));
    if (!Array.isArray(entries)) {
      throw new Error(`content/${filePath}: the top-level value must be a list`);
    }
    return entries.map((entry, index) => validateEntry(entry, schema, `${filePath}, entry ${index + 1}`));
  });
}

const FRONT_MATTER_PATTERN = /^---\r?\n(?<frontMatter>.*?)\r?\n---\r?\n(?<body>.*)$/s;

/** Reads every Markdown file below `content/<directoryName>` as `{ id: file name, ...front matter, body }`. */
export function loadMarkdownEntries<Entry>(directoryName: string, schema: Schema<Entry>): Entry[] {
  return listFiles(directoryName, '.md').map(filePath => {
    const { frontMatter, body } = FRONT_MATTER_PATTERN.exec(readContentFile(filePath))?.groups ?? {};
    if (frontMatter === undefined || body === undefined) {
      throw new Error(`content/${filePath}: the file must start with YAML front matter between --- lines`);
    }
    const entry = { id: path.basename(filePath, '.md'), ...(parse(frontMatter) as object), body: body.trim() };
    return validateEntry(entry, schema, filePath);
  });
}

/** The address of `media/<filePath>`, or null when that file does not exist in `contentDirectory`. */
export function findMediaUrl(filePath: string, contentDirectory: string = CONTENT_DIRECTORY): string | null {
  const url = `/media/${filePath}`;
  return existsSync(path.join(contentDirectory, url)) ? url : null;
}
