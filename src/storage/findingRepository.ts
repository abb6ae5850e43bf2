import {
  getNextTimestamp,
  isNewerEdit,
  sortFindings,
  type CompressedImage,
  type Finding,
  type FindingDetails,
  type FindingPage,
} from '@sorrel/domain';
import compact from 'lodash/compact';
import { v4 as createUuid } from 'uuid';

import type { ApiClient } from '../services/apiClient';
import { fetchFindingWithImage } from '../services/findingsApi';
import type { FindingWrite, Outbox, OutboxEntry } from './outbox';
import type { ChangeListener, TableWrite, UserTables } from './userTables';

const FINDINGS_TABLE = 'findings';
/** A table of its own, so that listing never reads a full image. */
const IMAGES_TABLE = 'findingImages';
const CURSOR_ENTRY = { table: 'state', key: 'walletCursor' };

export interface WalletFinding extends Finding {
  uploadStatus: 'uploaded' | 'waiting' | 'refused';
}

export function createFindingCacheWrite(finding: Finding): TableWrite {
  return { table: FINDINGS_TABLE, key: finding.id, value: finding };
}

export function createImageCacheWrite(id: string, imageData: string): TableWrite {
  return { table: IMAGES_TABLE, key: id, value: imageData };
}

export function createFindingCacheDeletions(id: string): TableWrite[] {
  return [FINDINGS_TABLE, IMAGES_TABLE].map(table => ({ table, key: id, value: undefined }));
}

export function findUploadEntry(outbox: Outbox, id: string): OutboxEntry | undefined {
  return outbox
    .listEntries()
    .find(({ write }) => write.kind === 'finding' && write.action === 'upload' && write.id === id);
}

function applyQueuedChange(findingsById: Map<string, WalletFinding>, write: FindingWrite): void {
  const finding = findingsById.get(write.id);
  if (write.action === 'delete') {
    findingsById.delete(write.id);
  } else if (write.action === 'edit' && finding && isNewerEdit(write.edit, finding.editedAt)) {
    findingsById.set(write.id, { ...finding, ...write.edit });
  }
}

/** The wallet as screens see it: the outbox laid over what the server last said. */
export class FindingRepository {
  constructor(
    private readonly tables: UserTables,
    private readonly outbox: Outbox,
    private readonly api: ApiClient,
    private readonly onChange: ChangeListener,
  ) {}

  async listFindings(): Promise<WalletFinding[]> {
    // Read before the cache: a write confirmed in between is then applied twice, which is harmless, not never.
    const entries = this.outbox.listEntries();
    const queuedFindings = await Promise.all(entries.map(entry => this.readQueuedFinding(entry)));
    const cached = await this.tables.listEntries<Finding>(FINDINGS_TABLE);

    const findingsById = new Map(compact(queuedFindings).map(finding => [finding.id, finding]));
    for (const { key, value } of cached) {
      findingsById.set(key, { ...value, uploadStatus: 'uploaded' });
    }
    for (const { write } of entries) {
      if (write.kind === 'finding') {
        applyQueuedChange(findingsById, write);
      }
    }
    return sortFindings([...findingsById.values()]);
  }

  /** The full JPEG as base64. It is downloaded once, and read from the device from then on. */
  async loadImage(id: string): Promise<string> {
    const uploadEntry = findUploadEntry(this.outbox, id);
    const queuedImageData = uploadEntry && (await this.outbox.readAttachment(uploadEntry, 'imageData'));
    return (
      queuedImageData ?? (await this.tables.getValue<string>(IMAGES_TABLE, id)) ?? this.downloadImage(id)
    );
  }

  addFinding(
    details: FindingDetails,
    { imageData, thumbnailData }: CompressedImage,
    now: Date,
    id: string = createUuid(),
  ): Promise<void> {
    return this.outbox.appendWriteWithAttachments(
      { kind: 'finding', action: 'upload', id, details, createdAt: now.toISOString() },
      { imageData, thumbnailData },
    );
  }

  editFinding({ id, editedAt }: Finding, details: FindingDetails, now: Date): Promise<void> {
    const edit = { ...details, editedAt: getNextTimestamp(now, editedAt) };
    return this.outbox.appendWrite({ kind: 'finding', action: 'edit', id, edit });
  }

  deleteFinding(id: string): Promise<void> {
    return this.outbox.appendWrite({ kind: 'finding', action: 'delete', id });
  }

  /** Undefined until the wallet has been pulled once on this device. */
  getCursor(): Promise<string | undefined> {
    return this.tables.getValue(CURSOR_ENTRY.table, CURSOR_ENTRY.key);
  }

  async cachePage({ items, deletedIds, cursor }: FindingPage): Promise<void> {
    await this.tables.commitWrites([
      ...items.map(createFindingCacheWrite),
      ...deletedIds.flatMap(createFindingCacheDeletions),
      { ...CURSOR_ENTRY, value: cursor },
    ]);
    this.onChange(['findings']);
  }

  private async readQueuedFinding(entry: OutboxEntry): Promise<WalletFinding | undefined> {
    const { write, refusalCode } = entry;
    if (write.kind !== 'finding' || write.action !== 'upload') {
      return undefined;
    }
    const thumbnailData = await this.outbox.readAttachment(entry, 'thumbnailData');
    if (thumbnailData === undefined) {
      return undefined;
    }
    const { id, details, createdAt } = write;
    return {
      id,
      ...details,
      thumbnailData,
      createdAt,
      editedAt: null,
      uploadStatus: refusalCode ? 'refused' : 'waiting',
    };
  }

  private async downloadImage(id: string): Promise<string> {
    const { imageData } = await fetchFindingWithImage(this.api, id);
    // The finding can be deleted during the download, and its image must not stay behind.
    if (await this.tables.getValue(FINDINGS_TABLE, id)) {
      await this.tables.commitWrites([createImageCacheWrite(id, imageData)]);
    }
    return imageData;
  }
}
