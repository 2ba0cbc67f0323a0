import { DECLARATION } from '@fluebook/contract';
import { expect, test } from 'vitest';
import { pdfPages, pdfText } from '../../test/support/pdf';
import { sampleAppliance, sampleDefect } from '../../test/support/samples';
import { stackForFile } from '../../test/support/stackForFile';

const stack = await stackForFile();

/** Leaves a copy in test-results/pdfs, to be looked at. */
async function print(name, overrides, { issue = true } = {}) {
  const { api, job } = await stack.engineerWithJob({ status: 'completed' });
  await api.signedDraft(job, overrides);
  if (issue) {
    expect((await api.issue(job)).body).toHaveProperty('serial');
  }
  const { bytes } = await api.get(`/records/${job.id}/pdf`);
  const pages = await pdfPages(bytes, name);
  for (const { size, rightmost } of pages) {
    expect(size).toEqual([595, 842]);
    expect(rightmost).toBeLessThan(560);
  }
  return { text: await pdfText(bytes), pages: pages.length };
}

test('one appliance fits a page that holds all that the regulations list', async () => {
  const { text, pages } = await print('one-appliance', {
    ownerName: 'Siân Glyndŵr & Łukasz Wójcik-Żółć <b>',
    ownerAddress: 'Ty\u0302 Isaf\r\nPwllheli',
  });
  expect(pages).toBe(1);
  for (const words of [
    'Siân Glyndŵr & Łukasz Wójcik-Żółć <b> Tŷ Isaf Pwllheli',
    '14 Sample Terrace, Leeds, LS8 1NT',
    'Morgan Tranter Registration number 5012345',
    'Airedale Warmth Ltd',
    'Combi boiler Calder C30 Kitchen Room sealed 20.1 0.0004 Yes Yes Yes Yes',
    'Gas tightness test Pass',
    'was safe to use',
    DECLARATION,
    'At work',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toContain('DRAFT');
});

test('twenty appliances run over pages, and a flueless one’s flue check does not apply', async () => {
  const appliances = Array.from({ length: 20 }, (_, index) =>
    sampleAppliance({
      location: `Flat ${index + 1}`,
      flueType: index % 5 ? 'open' : 'flueless',
    }),
  );
  const { text, pages } = await print('twenty-appliances', { appliances });
  expect(text).toContain(`Page ${pages} of ${pages}`);
  expect(text.match(/Flat \d+/g)).toHaveLength(20);
  expect(text.match(/Not applicable/g)).toHaveLength(4);
});

test('an unsafe record says so plainly, and keeps advice apart', async () => {
  const appliances = [
    sampleAppliance({ flueOk: false }),
    sampleAppliance({
      type: 'Gas fire',
      location: 'Lounge',
      operatingPressureMbar: -0.05,
    }),
  ];
  const defects = [
    sampleDefect({
      category: 'not_to_current_standards',
      description: 'The meter has no label.',
      actionTaken: 'Told the owner.',
    }),
    sampleDefect({ applianceId: appliances[0].id }),
  ];
  const { text } = await print('dangerous', {
    appliances,
    defects,
    tightnessPass: false,
  });
  expect(text).toMatch(
    /Do not use appliance 1\. Combi boiler, Kitchen.*failed its gas tightness test/,
  );
  expect(text).toMatch(
    /Safety defects.*Immediately Dangerous.*Advice.*The meter has no label/,
  );
  expect(text).not.toContain('was safe to use');
});

test('long text is printed whole and stays on the page', async () => {
  const long = mark =>
    `${'The flue runs through a void that has no hatch. '.repeat(
      120,
    )}${'W'.repeat(300)} ${mark}`;
  const appliances = [
    sampleAppliance({ model: long('end1'), make: 'W'.repeat(16) }),
  ];
  const defects = [
    sampleDefect({
      description: long('end2'),
      actionTaken: `${'line\n'.repeat(100)}end3`,
    }),
  ];
  const { text } = await print('long-text', {
    appliances,
    defects,
    ownerAddress: long('end4'),
    customerAbsentReason: long('end5'),
  });
  expect(text.match(/end\d/g).sort()).toEqual([
    'end1',
    'end2',
    'end3',
    'end4',
    'end5',
  ]);
});

test('a preview is marked DRAFT, has no serial, and prints however little is filled in', async () => {
  const blank = {
    ownerName: null,
    tightnessPass: null,
    engineerSignatureKey: null,
    customerAbsentReason: null,
  };
  const { text } = await print(
    'preview',
    {
      ...blank,
      appliances: [{ id: sampleAppliance().id }],
      defects: [{ id: sampleDefect().id }],
    },
    { issue: false },
  );
  expect(text).toMatch(/DRAFT.*Not issued.*Not signed/);
  expect(text).not.toMatch(/AW-\d|was safe to use/);
});
