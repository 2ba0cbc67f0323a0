import { Buffer } from 'node:buffer';
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';
import pdfmake from 'pdfmake';
import sharp from 'sharp';
import { buildPdfPage } from '../../scripts/pdf-page/buildPdfPage';
import { pageShowing } from '../../src/services/device/native/pdfPage';

const fontFile = createRequire(import.meta.url).resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
);

/** Words, then one huge solid glyph, then a red JPEG in place of a signature. */
async function threePagePdf() {
  const red = await sharp({
    create: { width: 60, height: 60, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  pdfmake.addFonts({ Sample: { normal: fontFile } });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path => path.endsWith('.ttf'));
  const pdf = pdfmake.createPdf({
    defaultStyle: { font: 'Sample' },
    content: [
      'Siân Glyndŵr, Tŷ Isaf. Łukasz Wójcik-Żółć. '.repeat(40),
      { text: '█', fontSize: 500, pageBreak: 'before' },
      {
        image: `data:image/jpeg;base64,${red.toString('base64')}`,
        width: 500,
        pageBreak: 'before',
      },
    ],
  });
  return pdf.getBuffer();
}

async function open(page, pdf) {
  const seen = { messages: [], requests: [], errors: [] };
  page.on('request', request => seen.requests.push(request.url()));
  page.on('pageerror', error => seen.errors.push(error.message));
  page.on('console', line => {
    // pdf.js announces that it has no thread of its own.
    if (!line.text().includes('fake worker')) {
      seen.errors.push(line.text());
    }
  });
  await page.exposeFunction('tellApp', message => seen.messages.push(message));
  await page.evaluate('void (ReactNativeWebView = { postMessage: tellApp })');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.setContent(pageShowing(buildPdfPage(), pdf.toString('base64')));
  return seen;
}

/** The mean red, green and blue of a patch near a page's top left. */
async function colourOf(image) {
  const [, base64] = (await image.getAttribute('src')).split(',');
  const patch = await sharp(Buffer.from(base64, 'base64'))
    .extract({ left: 200, top: 200, width: 400, height: 400 })
    .toBuffer();
  const { channels } = await sharp(patch).stats();
  return channels.slice(0, 3).map(({ mean }) => Math.round(mean));
}

test("the phone's PDF page draws every page, with no network and no eval", async ({
  page,
}) => {
  const seen = await open(page, await threePagePdf());
  const sheet = number => page.getByAltText(`Page ${number} of 3`);

  const [words] = await colourOf(sheet(1));
  expect(words).toBeGreaterThan(180);
  expect(words).toBeLessThan(240);
  expect(await colourOf(sheet(2))).toEqual([0, 0, 0]);
  const [red, green] = await colourOf(sheet(3));
  expect(red - green).toBeGreaterThan(240);

  await sheet(3).scrollIntoViewIfNeeded();
  await expect(sheet(3)).toBeInViewport({ ratio: 0.99 });
  expect(seen).toEqual({ messages: ['shown'], requests: [], errors: [] });
});

test("the phone's PDF page reports a file that was cut short", async ({
  page,
}) => {
  const seen = await open(page, (await threePagePdf()).subarray(0, 2000));
  await expect.poll(() => seen.messages).toEqual(['failed']);
});

test("the phone's PDF page reports a WebView that is too old", async ({
  page,
}) => {
  await page.evaluate('delete Promise.withResolvers');
  const seen = await open(page, await threePagePdf());
  await expect.poll(() => seen.messages).toEqual(['failed']);
});
