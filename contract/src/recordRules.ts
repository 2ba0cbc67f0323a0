import { addMonths, format, parseISO, subDays } from 'date-fns';
import { Refusal, refuseProblems } from './errors';
import { problemsWhere, type FieldMessages, type Rule } from './fields';
import type { JobStatus } from './jobs';
import { photosOfKind, storageKeyOf, type Photo } from './photos';
import {
  signatureFields,
  type ApplianceCheck,
  type Defect,
  type DefectCategory,
  type GasRecord,
} from './record';
import { checkNames } from './recordWording';
import { registrationStanding } from './registration';
import { dayText } from './wording';

type Finding = Pick<Defect, 'applianceId' | 'category'>;

const hasDefect = (
  defects: readonly Finding[],
  id: string,
  category?: DefectCategory,
) =>
  defects.some(
    defect =>
      defect.applianceId === id && (!category || defect.category === category),
  );

/** Whether an appliance's "safe to use" is fixed to No. */
export const isDangerous = (defects: readonly Finding[], applianceId: string) =>
  hasDefect(defects, applianceId, 'immediately_dangerous');

export const withForcedAnswers = (record: GasRecord): GasRecord => ({
  ...record,
  appliances: record.appliances.map(appliance =>
    isDangerous(record.defects, appliance.id)
      ? { ...appliance, safeToUse: false }
      : appliance,
  ),
});

/** Why a draft can't be stored, or null if it can. */
export function refuseDraft(record: GasRecord): Refusal | null {
  const { jobId, appliances, defects } = record;
  const ids = [...appliances, ...defects].map(({ id }) => id);
  return refuseProblems(
    'invalid_request',
    problemsWhere([
      [
        new Set(ids).size < ids.length,
        'appliances',
        'Give each appliance and defect an id of its own.',
      ],
      ...defects.map(
        ({ applianceId }, index): Rule => [
          applianceId && !appliances.some(({ id }) => id === applianceId),
          `defects.${index}.applianceId`,
          "That appliance isn't on this record.",
        ],
      ),
      ...signatureFields.map(
        (field): Rule => [
          record[field]?.includes(`/${jobId}/`) === false,
          field,
          "That signature wasn't made for this job. Sign again.",
        ],
      ),
    ]),
  );
}

function applianceRules(
  appliance: ApplianceCheck,
  index: number,
  defects: Defect[],
): Rule[] {
  const { id, flueType, flueOk, safeToUse } = appliance;
  const at = (field: keyof ApplianceCheck) => `appliances.${index}.${field}`;
  return [
    [!appliance.location, at('location'), 'Enter the location.'],
    [!appliance.type, at('type'), 'Enter the type.'],
    [!flueType, at('flueType'), 'Choose the flue type.'],
    [
      flueType === 'flueless' && flueOk === false,
      at('flueOk'),
      'A flueless appliance has no flue to fail.',
    ],
    [
      safeToUse && hasDefect(defects, id, 'at_risk'),
      at('safeToUse'),
      "With an At Risk defect, it can't be safe to use.",
    ],
    ...checkNames.flatMap((check): Rule[] => [
      [appliance[check] === null, at(check), 'Answer this check.'],
      [
        appliance[check] === false && !hasDefect(defects, id),
        at(check),
        'Add a defect to explain this No.',
      ],
    ]),
  ];
}

/** What must be put right before anyone signs. */
export function answerProblems(record: GasRecord): FieldMessages {
  const { appliances, defects, tightnessPass } = withForcedAnswers(record);
  return problemsWhere([
    [!record.ownerName, 'ownerName', "Enter the owner's name."],
    [!record.ownerAddress, 'ownerAddress', "Enter the owner's address."],
    [appliances.length === 0, 'appliances', 'Add at least one appliance.'],
    ...appliances.flatMap((appliance, index) =>
      applianceRules(appliance, index, defects),
    ),
    ...defects.flatMap((defect, index): Rule[] => [
      [
        !defect.category,
        `defects.${index}.category`,
        'Choose the warning category.',
      ],
      [
        !defect.description,
        `defects.${index}.description`,
        'Describe the defect.',
      ],
      [
        !defect.actionTaken,
        `defects.${index}.actionTaken`,
        'Enter the action taken.',
      ],
    ]),
    [tightnessPass === null, 'tightnessPass', 'Give the tightness result.'],
    [
      tightnessPass === false && defects.length === 0,
      'tightnessPass',
      'Add a defect to explain the failed test.',
    ],
  ]);
}

/** All that stops a record's content from being issued. `photos` are the job's. */
export function issueProblems(
  record: GasRecord,
  photos: readonly Photo[],
): FieldMessages {
  const signatures = photosOfKind(photos, 'signature').map(storageKeyOf);
  const isLost = (key: string | null) => key && !signatures.includes(key);
  return {
    ...answerProblems(record),
    ...problemsWhere([
      [
        !record.engineerSignatureKey,
        'engineerSignatureKey',
        "Add the engineer's signature.",
      ],
      [
        !record.customerSignatureKey && !record.customerAbsentReason,
        'customerSignatureKey',
        "Add the customer's signature, or say why they aren't present.",
      ],
      ...signatureFields.map(
        (field): Rule => [
          isLost(record[field]),
          field,
          'This signature was not saved. Sign again.',
        ],
      ),
    ]),
  };
}

interface IssueCase {
  status: JobStatus;
  record: GasRecord;
  photos: readonly Photo[];
  registrationExpiry: string;
  today: string;
}

/** Why a record can't be issued today, or null if it can. */
export function refuseIssue({
  status,
  record,
  photos,
  registrationExpiry,
  today,
}: IssueCase): Refusal | null {
  if (status !== 'completed') {
    return new Refusal(
      status === 'cancelled' ? 'job_cancelled' : 'visit_not_completed',
    );
  }
  if (registrationStanding(registrationExpiry, today) === 'expired') {
    return new Refusal('registration_expired', {
      message: `Your registration expired on ${dayText(
        registrationExpiry,
      )}, so this record can't be issued. Ask the office to update it.`,
    });
  }
  return refuseProblems('record_incomplete', issueProblems(record, photos));
}

const yearAfter = (day: string) => addMonths(parseISO(day), 12);
const asDay = (date: Date) => format(date, 'yyyy-MM-dd');

/** Twelve months on, kept within its month, less a day. Days are `YYYY-MM-DD`. */
export const nextDueAfter = (issuedOn: string) =>
  asDay(subDays(yearAfter(issuedOn), 1));

/** The law counts 12 months from the check, which a late issue must not seem to extend. */
export function nextCheckBy(checkedOn: string, nextDue: string): string | null {
  const limit = asDay(yearAfter(checkedOn));
  return nextDue > limit ? limit : null;
}
