import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { TransferLimiter } from './transferLimiter';

const imageLimiter = new TransferLimiter({ concurrency: 8, maxDurationMs: 10 * millisecondsInMinute });
// Separate, because a large export legitimately holds its slot for many minutes.
const exportLimiter = new TransferLimiter({ concurrency: 4, maxDurationMs: millisecondsInHour });

function getClientKey(request: FastifyRequest): string {
  return request.routeOptions.config.access === 'public' ? request.ip : request.caller.userId;
}

/** Use as a `preParsing` hook for an upload, so that the body of a waiting request stays in the socket. */
export async function limitImageTransfers(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  await imageLimiter.acquireSlot(getClientKey(request), reply.raw);
}

export async function limitExportTransfers(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  await exportLimiter.acquireSlot(getClientKey(request), reply.raw);
}
