import { BoundedQueue } from './boundedQueue';

// These queues are per process, as memory is. A task must never wait for the client, and must contain every
// side effect of its request, including rate-limit counts, so that a refused request can be repeated.

/** Argon2 allocates 19 MiB per hash. */
export const passwordQueue = new BoundedQueue({ concurrency: 1, maxWaitingCount: 64 });

/** Decoding an upload, laying out a PDF or assessing the content pools allocates tens of megabytes. */
export const renderQueue = new BoundedQueue({ concurrency: 1, maxWaitingCount: 24 });
