import type { Finding, FindingPage, FindingWithImage } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import { FindingCipher } from './findingCipher';

const PAGE_SIZE = 250;

export async function listFindingChanges(
  { stores, settings }: Dependencies,
  userId: string,
  cursor = '0',
): Promise<FindingPage> {
  const cipher = new FindingCipher(settings.secretKey, userId);
  const rows = await stores.findings.listChanges(userId, cursor, PAGE_SIZE);
  return {
    items: rows.flatMap(row => cipher.decryptFinding(row) ?? []),
    deletedIds: rows.filter(row => !row.encryptedDetails).map(row => row.id),
    cursor: rows.at(-1)?.revision ?? cursor,
    hasMore: rows.length === PAGE_SIZE,
  };
}

/** Every finding of the user, without full images. */
export async function listFindings(dependencies: Dependencies, userId: string): Promise<Finding[]> {
  const findingsById = new Map<string, Finding>();
  let page: FindingPage | undefined;
  do {
    page = await listFindingChanges(dependencies, userId, page?.cursor);
    page.items.forEach(finding => findingsById.set(finding.id, finding));
  } while (page.hasMore);
  return [...findingsById.values()];
}

/** The decrypted JPEG, or undefined when the user has no such finding. */
export async function readFindingImage(
  { stores, settings }: Dependencies,
  userId: string,
  id: string,
): Promise<Buffer | undefined> {
  const row = await stores.findings.findImage(userId, id);
  return row && new FindingCipher(settings.secretKey, userId).decryptImage(id, row.encryptedImage);
}

export async function readFindingWithImage(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<FindingWithImage | undefined> {
  const row = await dependencies.stores.findings.find(userId, id);
  const finding = row && new FindingCipher(dependencies.settings.secretKey, userId).decryptFinding(row);
  const jpeg = await readFindingImage(dependencies, userId, id);
  return finding && jpeg && { ...finding, imageData: jpeg.toString('base64') };
}
