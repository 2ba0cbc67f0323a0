import { fileURLToPath } from 'node:url';
import HtmlWebpackPlugin from 'html-webpack-plugin';
import webpack, { type Configuration } from 'webpack';
import { buildPdfPage } from '../scripts/pdf-page/buildPdfPage';

const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

/** The app's own screens for a browser. `entries` are files in dev/browser. */
export const browserBuild = (
  entries: string[],
  mode: Configuration['mode'] = 'development',
): Configuration => ({
  mode,
  context: fromRoot(''),
  entry: entries.map(entry => fromRoot(`dev/browser/${entry}`)),
  devtool: 'cheap-module-source-map',
  stats: 'errors-only',
  performance: false,
  infrastructureLogging: { level: 'error' },
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    // `.web.js` is for the libraries' own web files. We have none.
    extensions: ['.tsx', '.ts', '.web.js', '.js'],
  },
  module: {
    rules: [
      { test: /\.m?js$/, resolve: { fullySpecified: false } },
      {
        test: /\.tsx?$|react-native-toast-message.*\.js$/,
        loader: 'babel-loader',
        resolve: { fullySpecified: false },
        options: {
          configFile: false,
          cacheDirectory: true,
          presets: [
            [
              'module:@react-native/babel-preset',
              { disableImportExportTransform: true },
            ],
          ],
        },
      },
      { test: /\.(png|ttf)$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({
      template: fromRoot('dev/browser/index.html'),
      favicon: fromRoot('server/public/flame.svg'),
    }),
    new webpack.DefinePlugin({
      __DEV__: mode === 'development',
      PDF_PAGE: JSON.stringify(buildPdfPage()),
    }),
  ],
});
