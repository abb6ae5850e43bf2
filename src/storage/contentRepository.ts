import { CONTENT_TYPES, type ContentItem, type ContentType } from '@sorrel/domain';

import type { ApiClient } from '../services/apiClient';
import { fetchContent } from '../services/syncApi';
import type { ChangeListener, UserTables } from './userTables';

const ITEMS_TABLE = 'content';
const ETAGS_TABLE = 'contentEtags';
const VERSION_ENTRY = { table: 'state', key: 'contentVersion' };

/** The whole catalogue on the device. Each type is parsed when it is first read. */
export class ContentRepository {
  private readonly itemsByType = new Map<ContentType, Promise<unknown[] | undefined>>();
  private cachedVersion: string | undefined;

  constructor(
    private readonly tables: UserTables,
    private readonly api: ApiClient,
    private readonly onChange: ChangeListener,
  ) {}

  async loadVersion(): Promise<void> {
    // An app update can add a type while the server's version stays the same.
    const etags = await this.tables.listEntries<string>(ETAGS_TABLE);
    if (CONTENT_TYPES.every(type => etags.some(({ key }) => key === type))) {
      this.cachedVersion = await this.tables.getValue(VERSION_ENTRY.table, VERSION_ENTRY.key);
    }
  }

  /** Undefined until every type has been downloaded once. */
  getVersion(): string | undefined {
    return this.cachedVersion;
  }

  /** Undefined until `type` has been downloaded. */
  listItems<Type extends ContentType>(type: Type): Promise<ContentItem<Type>[] | undefined> {
    const items = this.itemsByType.get(type) ?? this.readItems(type);
    this.itemsByType.set(type, items);
    return items as Promise<ContentItem<Type>[] | undefined>;
  }

  /** Sends no request while `contentVersion` is the cached one; otherwise downloads the changed types. */
  async updateContent(contentVersion: string): Promise<void> {
    if (contentVersion === this.cachedVersion) {
      return;
    }
    await Promise.all(CONTENT_TYPES.map(type => this.downloadType(type)));
    await this.tables.commitWrites([{ ...VERSION_ENTRY, value: contentVersion }]);
    this.cachedVersion = contentVersion;
  }

  private async readItems(type: ContentType): Promise<unknown[] | undefined> {
    try {
      return await this.tables.getValue<unknown[]>(ITEMS_TABLE, type);
    } catch (error) {
      // A cached rejection would fail every retry.
      this.itemsByType.delete(type);
      throw error;
    }
  }

  private async downloadType(type: ContentType): Promise<void> {
    const download = await fetchContent(this.api, type, await this.tables.getValue(ETAGS_TABLE, type));
    if (!download) {
      return;
    }
    await this.tables.commitWrites([
      { table: ITEMS_TABLE, key: type, value: download.items },
      { table: ETAGS_TABLE, key: type, value: download.etag },
    ]);
    this.itemsByType.set(type, Promise.resolve(download.items));
    this.onChange(['content', type]);
  }
}
