import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { DEV_SECRET_KEY } from '../../dev/server/devServer';

function spawnScript(scriptPath: string, args: string[], environment: object) {
  return spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...environment },
  });
}

/** Runs a TypeScript entry point to its end, with only `environment` as its settings. */
export async function runScript(scriptPath: string, args: string[], environment: object, input = '') {
  const child = spawnScript(scriptPath, args, environment);
  child.stdin.end(input);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, exitCode: child.exitCode };
}

/** Starts a Fastify entry point, by default the production server, on a free loopback port. */
export async function startServerProcess(environment: object, scriptPath = 'server/src/main.ts') {
  const child = spawnScript(scriptPath, [], {
    PORT: '0',
    PUBLIC_URL: 'https://sorrel.example',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Sorrel <hello@sorrel.example>',
    SECRET_KEY: DEV_SECRET_KEY,
    ...environment,
  });
  child.stderr.pipe(process.stderr);
  const exit = once(child, 'exit');

  function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exit;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /Server listening at (http:[\w/.:]+)/.exec(line)?.[1];
    if (url) {
      setImmediate(() => child.stdout.resume());
      return { url, child, stopProcess };
    }
  }
  throw new Error(`${scriptPath} exited before it was listening`);
}
