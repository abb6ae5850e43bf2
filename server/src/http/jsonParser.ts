import { isUtf8 } from 'node:buffer';

import type { Api } from './api';
import { ApiError } from './apiError';

/** Wraps Fastify's parser, which rejects an empty body and silently decodes invalid UTF-8 as U+FFFD. */
export function registerJsonParser(server: Api): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) {
      // Many clients send this content type with every request. A route's schema still rejects a missing body.
      done(null, undefined);
    } else if (!isUtf8(body)) {
      done(new ApiError('invalid_request', 'The request body is not valid UTF-8'));
    } else {
      void parseJson(request, body.toString(), done);
    }
  });
}
