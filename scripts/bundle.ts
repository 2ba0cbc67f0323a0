import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { readVariables } from './readVariables';
import { root } from './root';
import { strayModules } from './strayModules';

const hermescFor: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  hermescFor[process.platform] ?? 'linux64-bin/hermesc',
);

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function run(name: string, program: string, args: string[]) {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: 'inherit',
  });
  if (status !== 0) {
    stop(`${name} failed. ${error?.message ?? ''}`);
  }
}

function bundle(platform: 'ios' | 'android') {
  const folder = path.join(root, 'build', platform);
  const script = path.join(folder, 'main.jsbundle');
  const bytecode = path.join(folder, 'main.hbc');
  rmSync(folder, { recursive: true, force: true });

  run('Metro', process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Xcode and Gradle, which leave the shrinking to Hermes.
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${script}.map`, 'utf8'),
  );
  const strays = strayModules(sources, root);
  if (strays.length > 0) {
    stop([`The ${platform} bundle must not hold:`, ...strays].join('\n  '));
  }

  run('hermesc', hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecode,
    script,
  ]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${path.relative(root, bytecode)}: ${megabytes} MB`);
}

if (!readVariables().API_URL) {
  process.env.API_URL = 'https://fluebook.invalid';
  console.log('API_URL is not set, so these bundles will reach no server.');
}
bundle('ios');
bundle('android');
