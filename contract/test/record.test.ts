import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  sampleAppliance,
  sampleDefect,
  samplePhoto,
  sampleRecord,
} from '../../test/support/samples';
import {
  applianceCheckSchema,
  checkNames,
  defectCategorySchema,
  issueProblems,
  recordSchema,
  storageKeyOf,
  withForcedAnswers,
} from '../src';

fc.configureGlobal({ seed: 7, numRuns: 1000 });

const job = { id: randomUUID() };
const signature = samplePhoto(job, 'signature');
const signed = overrides =>
  recordSchema.parse(
    sampleRecord(job, {
      engineerSignatureKey: storageKeyOf(signature),
      ...overrides,
    }),
  );
const problemsOf = record =>
  Object.keys(issueProblems(recordSchema.parse(record), [signature]));

test('exactly the required fields that are blank are pointed out', () => {
  const required = [
    'ownerName',
    'ownerAddress',
    ...['location', 'type', 'flueType', ...checkNames].map(
      field => `appliances.1.${field}`,
    ),
    ...['category', 'description', 'actionTaken'].map(
      field => `defects.0.${field}`,
    ),
    'tightnessPass',
    'engineerSignatureKey',
  ];
  const optional = ['make', 'model', 'coCo2Ratio', 'operatingPressureMbar'].map(
    field => `appliances.0.${field}`,
  );
  fc.assert(
    fc.property(
      fc.subarray(required),
      fc.subarray(optional),
      (missing, skipped) => {
        const record = signed({
          appliances: [sampleAppliance(), sampleAppliance()],
          defects: [sampleDefect()],
        });
        for (const steps of [...missing, ...skipped].map(path =>
          path.split('.'),
        )) {
          steps.slice(0, -1).reduce((part, step) => part[step], record)[
            steps.at(-1)
          ] = null;
        }
        expect(problemsOf(record)).toEqual(missing);
      },
    ),
  );
});

test('a fully answered record issues if, and only if, it does not contradict itself', () => {
  const checks = fc.record(
    Object.fromEntries(checkNames.map(name => [name, fc.boolean()])),
  );
  const faults = fc.array(
    fc.tuple(fc.constantFrom(...defectCategorySchema.options), fc.boolean()),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(
      checks,
      faults,
      fc.boolean(),
      (answers, found, tightnessPass) => {
        const appliance = sampleAppliance(answers);
        const defects = found.map(([category, own]) =>
          sampleDefect({ category, applianceId: own ? appliance.id : null }),
        );
        const record = signed({
          appliances: [appliance],
          defects,
          tightnessPass,
        });
        const its = found
          .filter(([, own]) => own)
          .map(([category]) => category);
        const safe =
          answers.safeToUse && !its.includes('immediately_dangerous');
        const contradicts =
          (safe && its.includes('at_risk')) ||
          (Object.values(answers).includes(false) && its.length === 0) ||
          (!tightnessPass && found.length === 0);

        expect(withForcedAnswers(record).appliances[0].safeToUse).toBe(safe);
        expect(problemsOf(record).length > 0).toBe(contradicts);
      },
    ),
  );
});

test.each([
  [{ appliances: [] }, 'appliances'],
  [{ customerAbsentReason: ' \n' }, 'customerSignatureKey'],
  [
    { customerSignatureKey: storageKeyOf(samplePhoto(job, 'signature')) },
    'customerSignatureKey',
  ],
  [
    { appliances: [sampleAppliance({ flueType: 'flueless', flueOk: false })] },
    'appliances.0.flueOk',
  ],
])('case %# is stopped at one field', (overrides, field) => {
  expect(problemsOf(signed(overrides))).toEqual([field]);
});

const { operatingPressureMbar: pressure, coCo2Ratio: ratio } =
  applianceCheckSchema.shape;

test('a reading is the same however it is typed', () => {
  const spelling = fc.tuple(
    fc.constantFrom('.', ','),
    fc.constantFrom('-', '−', '- '),
    fc.constantFrom('', ' ', ' mbar', 'MB'),
    fc.constantFrom('0.', '.'),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: -999_999, max: 999_999 }),
      spelling,
      (parts, [point, minus, unit, zero]) => {
        const value = parts / 10_000;
        const typed = ` ${value
          .toFixed(4)
          .replace(/\b0\./, zero)
          .replace('.', point)
          .replace('-', minus)}${unit}`;
        expect(pressure.parse(typed)).toBe(value);
      },
    ),
  );
  expect(['', ' ', '0', '0,0004'].map(typed => ratio.parse(typed))).toEqual([
    null,
    null,
    0,
    0.0004,
  ]);
});

test.each(['abc', '1.2.3', '20/21', '1e-4', '-0.1', '0.00004', '0x10', '4%'])(
  'a ratio of %s is refused, and never guessed at',
  typed => {
    expect(ratio.safeParse(typed).error.issues[0].message).toMatch(
      /such as 0.0004|four decimal places/,
    );
  },
);
