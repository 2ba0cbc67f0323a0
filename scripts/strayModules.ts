import path from 'node:path';

const NOT_FOR_RELEASE = /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

/** Which of a source map's `sources` have no place in a release. */
export const strayModules = (sources: string[], root: string) =>
  sources
    .map(source => path.relative(root, path.resolve(root, source)))
    .map(source => source.replaceAll(path.sep, '/'))
    .filter(source => NOT_FOR_RELEASE.test(source));
