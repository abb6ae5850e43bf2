import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from './server/devServer';

const POLL_INTERVAL_MS = 500;
const REACT_NATIVE_CLI = createRequire(import.meta.url).resolve('react-native/cli.js');
const CONFIG_ARGUMENTS = ['--config', path.join(import.meta.dirname, 'web/metro.config.cjs')];

export const PREVIEW_BUNDLE_PATH = '/dev/web/index.bundle';

async function waitForResponse(url: string): Promise<void> {
  for (;;) {
    const response = await fetch(url).catch(() => undefined);
    if (response) {
      await response.arrayBuffer();
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts Metro for phones and the browser preview, and returns its address once the preview is built. */
export async function startMetro(port: number): Promise<string> {
  const startArguments = ['start', '--no-interactive', '--host', LOOPBACK_HOST, '--port', String(port)];
  const metro = spawn(process.execPath, [REACT_NATIVE_CLI, ...startArguments, ...CONFIG_ARGUMENTS], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.on('exit', exitCode => process.exit(exitCode ?? 1));
  process.on('exit', () => metro.kill());
  process.on('SIGTERM', () => process.exit());

  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitForResponse(`${url}${PREVIEW_BUNDLE_PATH}?platform=web`);
  return url;
}

/** Writes a production build of the preview below `outputDirectory`, at the paths that Metro serves. */
export async function bundlePreview(outputDirectory: string): Promise<void> {
  const bundleArguments = [
    ...[
      'bundle',
      '--platform',
      'web',
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'dev/web/index.tsx',
    ],
    ...['--bundle-output', path.join(outputDirectory, PREVIEW_BUNDLE_PATH), '--assets-dest', outputDirectory],
  ];
  const bundler = spawn(process.execPath, [REACT_NATIVE_CLI, ...bundleArguments, ...CONFIG_ARGUMENTS], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = (await once(bundler, 'exit')) as [number | null];
  if (exitCode !== 0) {
    throw new Error(`Bundling the preview failed with exit code ${exitCode}`);
  }
}
