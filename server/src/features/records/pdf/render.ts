import { readFileSync } from 'node:fs';
import {
  Refusal,
  signatureFields,
  storageKeyOf,
  type GasRecord,
} from '@fluebook/contract';
import { create as readFont, type Font } from 'fontkit';
import { Piscina } from 'piscina';
import { signatureImage } from '../../../media/jpeg';
import type { Media } from '../../../media/store';
import { faces } from './fonts';
import type { Sheet } from './sheet';
import type { Manuscript } from './typeset';

// The longest record takes seconds to lay out, and no other request should wait for that.
const typesetter = new Piscina<Manuscript, Uint8Array>({
  filename: new URL('thread.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 3_600_000,
});

const font = readFont(readFileSync(faces.normal)) as Font;

/** A name printed as empty boxes could never be corrected, since an issued record is locked. */
function requirePrintable(record: GasRecord) {
  const letters = new Set(JSON.stringify(record).match(/\p{L}/gu));
  const missing = [...letters].filter(
    letter => !font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0),
  );
  if (missing.length > 0) {
    throw new Refusal('record_incomplete', {
      message: `The certificate can't print “${missing
        .slice(0, 8)
        .join('')}”. Write that in English letters.`,
    });
  }
}

export async function render(sheet: Sheet, media: Media): Promise<Buffer> {
  requirePrintable(sheet.record);
  const signatures: Manuscript['signatures'] = {};
  for (const field of signatureFields) {
    // A draft's keys are only what a phone said, so the path comes from a photo of this job.
    const key = sheet.photos
      .map(storageKeyOf)
      .find(stored => stored === sheet.record[field]);
    signatures[field] = key && (await signatureImage(media.pathOf(key)));
  }
  return Buffer.from(await typesetter.run({ sheet, signatures }));
}
