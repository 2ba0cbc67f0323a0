import { createHash } from 'node:crypto';
import { buildSync } from 'esbuild';
import { root } from '../root';

/** One page holding pdf.js as a classic script. Its policy forbids the network and eval. */
export function buildPdfPage(): string {
  const { outputFiles } = buildSync({
    absWorkingDir: root,
    entryPoints: ['scripts/pdf-page/main.ts'],
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2020',
    write: false,
    logLevel: 'error',
  });
  const script = outputFiles.map(file => file.text).join('');
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}'`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src data:',
  ].join('; ');

  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>
  body { margin: 12px; -webkit-touch-callout: none; }
  img { display: block; width: 100%; height: auto; margin-bottom: 12px; box-shadow: 0 1px 4px #0004; }
</style>
<script>${script}</script>
<body>`;
}
