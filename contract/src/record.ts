import { z } from 'zod';
import { daySchema, draftTextSchema, idSchema, instantSchema } from './fields';
import { flueTypeSchema } from './jobs';
import { limits } from './protocol';
import { typedNumber } from './typedNumber';

const unanswered = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

const answerSchema = unanswered(z.boolean('Answer with true, false or null.'));

const reading = (least: number, most: number, unit: RegExp, message: string) =>
  typedNumber(
    z
      .number(message)
      .min(least, message)
      .max(most, message)
      .refine(
        value => Number(value.toFixed(4)) === value,
        'Use up to four decimal places.',
      )
      .nullable(),
    unit,
  );

export const applianceCheckSchema = z.object({
  id: idSchema,
  location: draftTextSchema,
  type: draftTextSchema,
  make: draftTextSchema,
  model: draftTextSchema,
  flueType: unanswered(flueTypeSchema),
  operatingPressureMbar: reading(
    -9999,
    9999,
    /mb(ar)?$/i,
    'Enter a pressure in mbar, such as 20.5.',
  ),
  coCo2Ratio: reading(0, 99, /:\s*1$/, 'Enter a ratio such as 0.0004.'),
  safetyDeviceOk: answerSchema,
  ventilationOk: answerSchema,
  /** True for a flueless appliance once it has been answered "No flue". */
  flueOk: answerSchema,
  safeToUse: answerSchema,
});
export type ApplianceCheck = z.infer<typeof applianceCheckSchema>;

export const defectCategorySchema = z.enum([
  'immediately_dangerous',
  'at_risk',
  'not_to_current_standards',
]);
export type DefectCategory = z.infer<typeof defectCategorySchema>;

export const defectSchema = z.object({
  id: idSchema,
  /** Null for a defect of the installation. */
  applianceId: unanswered(idSchema),
  description: draftTextSchema,
  category: unanswered(defectCategorySchema),
  actionTaken: draftTextSchema,
});
export type Defect = z.infer<typeof defectSchema>;

const signatureKeySchema = unanswered(
  z.string().regex(/^[\w./-]{1,200}$/, "Give the signature's storage key."),
);

const listOf = <Item extends z.ZodType>(
  item: Item,
  most: number,
  name: string,
) =>
  z
    .array(item, `Give the ${name} as a list.`)
    .max(most, `A record holds up to ${most} ${name}.`);

/** The body of `PUT /records/:id`. A draft may leave anything unanswered. */
export const recordSchema = z.object({
  jobId: idSchema,
  ownerName: draftTextSchema,
  ownerAddress: draftTextSchema,
  appliances: listOf(applianceCheckSchema, limits.appliances, 'appliances'),
  defects: listOf(defectSchema, limits.defects, 'defects'),
  tightnessPass: answerSchema,
  engineerSignatureKey: signatureKeySchema,
  customerSignatureKey: signatureKeySchema,
  customerAbsentReason: draftTextSchema,
});
export type GasRecord = z.infer<typeof recordSchema>;

export const signatureFields = [
  'engineerSignatureKey',
  'customerSignatureKey',
] as const;
export type SignatureField = (typeof signatureFields)[number];

/** An issued record, as it is listed. */
export const certificateSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  serial: z.string(),
  address: z.string(),
  issuedAt: instantSchema,
  nextDue: daySchema,
  /** Set when a late issue has put `nextDue` more than 12 months after the check. */
  nextCheckBy: daySchema.nullable(),
  /** Where the PDF was addressed, or null if the customer had no address. */
  customerEmail: z.string().nullable(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const certificatePageSchema = z.object({
  certificates: z.array(certificateSchema),
  /** What to give as `before` for the next page, or null on the last. */
  next: idSchema.nullable(),
});
