import { Readable } from 'node:stream';
import { callbackify } from 'node:util';

import { appointmentCollection } from '@sorrel/domain';
import kebabCase from 'lodash/kebabCase';
import { ZipFile } from 'yazl';

import type { Dependencies } from '../../dependencies';
import { readFindingImage } from '../findings/readFindings';
import { createExportCalendar } from './exportCalendar';
import { renderExportPdf } from './exportPdf';
import { createFhirBundle } from './fhirBundle';
import { loadContentTitles } from './labels';
import { getRecords, readUserData } from './userData';

// A JPEG hardly compresses, but a streaming ZIP reader cannot find the end of an uncompressed entry
// whose size follows its data.
const IMAGE_COMPRESSION_LEVEL = 1;

function encodeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value, null, 2));
}

async function openImageStream(
  dependencies: Dependencies,
  userId: string,
  findingId: string,
): Promise<Readable> {
  const jpeg = await readFindingImage(dependencies, userId, findingId);
  if (!jpeg) {
    throw new Error(`The finding ${findingId} was deleted during the export`);
  }
  return Readable.from(jpeg);
}

/**
 * The user's data as a ZIP stream. An image is read only when the consumer has drained the previous one.
 * A failure destroys the stream, so that a partial archive never arrives as a complete response.
 */
export async function createExportStream(
  dependencies: Dependencies,
  userId: string,
  timeZone: string,
): Promise<Readable> {
  const now = dependencies.clock.now();
  const userData = await readUserData(dependencies, userId);
  const getTitle = await loadContentTitles(dependencies.stores.content);
  const { records, ...otherData } = userData;

  const zipFile = new ZipFile();
  // @types/yazl declares this PassThrough as a legacy stream, which lacks `destroy`.
  const outputStream = zipFile.outputStream as Readable;
  zipFile.on('error', (error: Error) => outputStream.destroy(error));

  const addFile = (path: string, content: Buffer): void => zipFile.addBuffer(content, path, { mtime: now });
  addFile('overview.pdf', await renderExportPdf(userData, getTitle, now, timeZone));
  addFile('appointments.ics', Buffer.from(createExportCalendar(getRecords(userData, appointmentCollection))));
  addFile(
    'fhir.json',
    encodeJson(createFhirBundle(userData, getTitle, now, dependencies.settings.publicUrl)),
  );
  for (const [name, value] of Object.entries({ ...otherData, ...records })) {
    addFile(`data/${kebabCase(name)}.json`, encodeJson(value));
  }
  for (const { id, imagePath } of userData.findings) {
    zipFile.addReadStreamLazy(
      imagePath,
      { mtime: now, compressionLevel: IMAGE_COMPRESSION_LEVEL },
      callbackify(() => openImageStream(dependencies, userId, id)),
    );
  }
  zipFile.end();
  return outputStream;
}
