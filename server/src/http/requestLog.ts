import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Writes the lines of one event loop iteration to standard output with one system call. */
export class BatchedLogStream {
  private pendingText = '';

  write(line: string): void {
    if (this.pendingText === '') {
      setImmediate(() => {
        process.stdout.write(this.pendingText);
        this.pendingText = '';
      });
    }
    this.pendingText += line;
  }
}

/** Logs one line per request instead of Fastify's two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) {
      reply.log.error({ ...fields, err: error }, 'request errored');
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}
