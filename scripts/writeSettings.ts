import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  parsePhoneSettings,
  type PhoneSettings,
} from '../src/config/phoneSettings';
import { buildPdfPage } from './pdf-page/buildPdfPage';
import { readVariables } from './readVariables';
import { root } from './root';

/** Writes the one generated file, which only index.js imports. */
export function writeSettings(): PhoneSettings {
  const settings = parsePhoneSettings(readVariables());
  const folder = path.join(root, 'build');
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    path.join(folder, 'phoneSettings.json'),
    JSON.stringify({ ...settings, pdfPage: buildPdfPage() }),
  );
  return settings;
}
