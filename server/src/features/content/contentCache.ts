import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import type { ContentType } from '@sorrel/domain';
import type { FastifyBaseLogger } from 'fastify';

import { iterateContentItems } from './contentItems';
import type { ContentStore } from './contentStore';

interface ContentResponse {
  etag: string;
  gzippedBody: Buffer;
}

/** The text of `JSON.stringify({ items })`, one item at a time. */
async function* serializeItems(items: AsyncIterable<unknown>): AsyncGenerator<string> {
  yield '{"items":[';
  let separator = '';
  for await (const item of items) {
    yield separator + JSON.stringify(item);
    separator = ',';
  }
  yield ']}';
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
    const chunks = Readable.from(serializeItems(iterateContentItems(this.store, type, this.log)));
    // Hashed before compression, whose output can differ between the Node versions of two servers.
    const bodyHash = createHash('sha256');
    chunks.on('data', (chunk: string) => bodyHash.update(chunk));
    const gzippedBody = await pipeline(chunks, createGzip({ level: 9 }), buffer);
    return { etag: `W/"${bodyHash.digest('base64url')}"`, gzippedBody };
  }
}
