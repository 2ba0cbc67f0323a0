import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './stack';

const root = fileURLToPath(new URL('../..', import.meta.url));
const KEPT_OUTPUT = 100_000;

/** Runs an entry point with these settings and no others. `fileBlocks` limits the size of its files. */
export function runEntry(
  entry: string,
  env,
  { fileBlocks = 'unlimited' } = {},
) {
  const child = spawn(
    'sh',
    [
      '-c',
      `ulimit -f ${fileBlocks} && exec "$@"`,
      'sh',
      process.execPath,
      '--import',
      'tsx',
      entry,
    ],
    {
      cwd: root,
      env: { PATH: process.env.PATH, ...env },
    },
  );
  const run = {
    pid: child.pid,
    output: '',
    /** Resolves to its exit code. */
    exited: once(child, 'close').then(([code]) => code),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return run.exited;
    },
    async prints(pattern: RegExp) {
      await until(
        () => pattern.test(run.output) || child.exitCode !== null,
        `${entry} to start`,
        170,
      );
      if (!pattern.test(run.output)) {
        throw new Error(`${entry} stopped:\n${run.output}`);
      }
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => {
      run.output = (run.output + text).slice(-KEPT_OUTPUT);
    });
  }
  return run;
}

/** The production server in a process of its own. `env` is from a ground's `environment()`. */
export async function spawnServer(env, options?) {
  const run = runEntry('server/src/main.ts', env, options);
  await run.prints(/listening/);
  return Object.assign(run, { url: `http://127.0.0.1:${env.PORT}` });
}
