import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { ContentType } from '@sorrel/domain';
import type { FastifyBaseLogger } from 'fastify';

import { iterateContentItems } from './contentItems';
import type { ContentStore } from './contentStore';

interface ContentResponse {
  etag: string;
  body: Buffer;
  gzippedBody: Buffer;
}

/** Equals `JSON.stringify({ items })`, but collects the text outside the heap. */
async function serializeItems(items: AsyncIterable<unknown>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const item of items) {
    const separator = chunks.length > 0 ? ',' : '';
    chunks.push(Buffer.from(separator + JSON.stringify(item)));
  }
  return Buffer.concat([Buffer.from('{"items":['), ...chunks, Buffer.from(']}')]);
}

/** Keeps each content type serialised and compressed until the content version in the database changes. */
export class ContentCache {
  private readonly entries = new Map<ContentType, { version: string; response: Promise<ContentResponse> }>();

  constructor(
    private readonly store: ContentStore,
    private readonly log: FastifyBaseLogger,
  ) {}

  async getResponse(type: ContentType): Promise<ContentResponse> {
    const version = await this.store.getVersion();
    const entry = this.entries.get(type);
    if (entry?.version === version) {
      return entry.response;
    }
    // The promise is cached, so that concurrent requests share one build.
    const response = this.buildResponse(type);
    this.entries.set(type, { version, response });
    response.catch(() => this.entries.delete(type));
    return response;
  }

  private async buildResponse(type: ContentType): Promise<ContentResponse> {
    const body = await serializeItems(iterateContentItems(this.store, type, this.log));
    const gzippedBody = await promisify(gzip)(body, { level: 9 });
    return { etag: `W/"${hash('sha256', body, 'base64url')}"`, body, gzippedBody };
  }
}
