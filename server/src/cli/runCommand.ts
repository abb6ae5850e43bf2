function describeError(error: unknown): string {
  // Node reports a refused connection to a host with several addresses as an AggregateError without a message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its message without a stack trace and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}
