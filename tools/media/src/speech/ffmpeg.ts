import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs ffmpeg with `input` on stdin and returns its stdout. Throws on a non-zero exit code. */
export function runFfmpeg(ffmpegArguments: string[], input?: NodeJS.ArrayBufferView): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...ffmpegArguments], {
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}
