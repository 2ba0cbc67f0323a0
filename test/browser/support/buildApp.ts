import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import checkPrerequisites from '../../support/prerequisites';

export const builtApp = (mode = 'development') =>
  fileURLToPath(new URL(`../../../build/browser-${mode}`, import.meta.url));

export async function buildApp(mode = 'development') {
  const { default: webpack } = await import('webpack');
  const { browserBuild } = await import('../../../dev/webpack.config');
  const stats = await promisify(webpack)({
    ...browserBuild(['phone.tsx'], mode),
    devtool: false,
    optimization: { minimize: false },
    output: { path: builtApp(mode), clean: true },
  });
  if (stats.hasErrors()) {
    throw new Error(stats.toString('errors-only'));
  }
}

/** The tests use a development build, where React's warnings reach the console. */
export default async function prepare() {
  await checkPrerequisites();
  await buildApp();
}
