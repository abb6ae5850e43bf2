import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

const GLOBAL_ARGUMENTS = ['-loglevel', 'error', '-y'];
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs ffmpeg with `input` on stdin and returns its stdout. Throws on a non-zero exit code. */
export function runFfmpeg(ffmpegArguments: string[], input?: NodeJS.ArrayBufferView): Buffer {
  return execFileSync('ffmpeg', [...GLOBAL_ARGUMENTS, ...ffmpegArguments], {
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

/** Streams `chunks` to ffmpeg's stdin, for input too large to buffer. Rejects on a non-zero exit code. */
export async function streamToFfmpeg(
  ffmpegArguments: string[],
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  const ffmpeg = spawn('ffmpeg', [...GLOBAL_ARGUMENTS, ...ffmpegArguments], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await Promise.all([once(ffmpeg, 'close'), pipeline(chunks, ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode}; arguments: ${ffmpegArguments.join(' ')}`);
  }
}
