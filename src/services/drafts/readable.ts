import {
  applianceName,
  attemptLabels,
  categoryLabels,
  checkLabels,
  checkNames,
  flueTypeLabels,
  INSTALLATION,
  joined,
  type GasRecord,
  type NoAccessLog,
  type Report,
} from '@fluebook/contract';
import type { RecordDraft, ReportDraft } from './schemas';

// Each form as plain text, so that work which can't be sent can still be read out to the office.

const line = (label: string, value: string | number | null) =>
  String(value ?? '').trim() ? `${label}: ${value}` : '';

const answer = (value: boolean | null, yes = 'Yes', no = 'No') =>
  value === null ? null : value ? yes : no;

export const partText = ({
  name,
  qty,
}: (Report | ReportDraft)['parts'][number]) => `${qty} × ${name}`;

export const reportText = ({
  findings,
  workDone,
  parts,
}: Report | ReportDraft) =>
  joined(
    [
      line('Findings', findings),
      line('Work done', workDone),
      line('Parts used', parts.map(partText).join(', ')),
    ],
    '\n',
  );

export const attemptsText = (attempts: NoAccessLog['attempts']) =>
  attempts.map(attempt => attemptLabels[attempt]).join(', ');

export const noAccessText = ({
  attempts,
  note,
}: Pick<NoAccessLog, 'attempts' | 'note'>) =>
  joined(
    [line('Attempts made', attemptsText(attempts)), line('Note', note)],
    '\n',
  );

export function recordText(record: GasRecord | RecordDraft): string {
  const appliances = record.appliances.map((appliance, index) => [
    applianceName(appliance, index),
    joined([appliance.make, appliance.model], ' '),
    line('Flue type', appliance.flueType && flueTypeLabels[appliance.flueType]),
    line('Pressure (mbar)', appliance.operatingPressureMbar),
    line('CO/CO2 ratio', appliance.coCo2Ratio),
    ...checkNames.map(check =>
      line(checkLabels[check], answer(appliance[check])),
    ),
  ]);
  const defects = record.defects.map(
    ({ applianceId, category, description, actionTaken }) => [
      line(
        'Defect',
        appliances[
          record.appliances.findIndex(({ id }) => id === applianceId)
        ]?.[0] ?? INSTALLATION,
      ),
      category && categoryLabels[category],
      description,
      line('Action taken', actionTaken),
    ],
  );
  const paragraphs = [
    [line('Owner', record.ownerName), record.ownerAddress],
    ...appliances,
    ...defects,
    [
      line('Gas tightness', answer(record.tightnessPass, 'Pass', 'Fail')),
      line('Customer not present', record.customerAbsentReason),
    ],
  ];
  return joined(
    paragraphs.map(lines => joined(lines, '\n')),
    '\n\n',
  );
}
