import type { FlueType } from './jobs';
import type { ApplianceCheck, DefectCategory } from './record';
import { joined } from './wording';

export const flueTypeLabels: Record<FlueType, string> = {
  open: 'Open',
  room_sealed: 'Room sealed',
  flueless: 'Flueless',
};

export const categoryLabels: Record<DefectCategory, string> = {
  immediately_dangerous: 'Immediately Dangerous',
  at_risk: 'At Risk',
  not_to_current_standards: 'Not to Current Standards',
};

export const checkNames = [
  'safetyDeviceOk',
  'ventilationOk',
  'flueOk',
  'safeToUse',
] as const;
export type CheckName = (typeof checkNames)[number];

export const checkLabels: Record<CheckName, string> = {
  safetyDeviceOk: 'Safety device OK',
  ventilationOk: 'Ventilation OK',
  flueOk: 'Flue OK',
  safeToUse: 'Safe to use',
};

export const INSTALLATION = 'The installation';

/** 2. Hob, Kitchen */
export const applianceName = (
  { type, location }: Pick<ApplianceCheck, 'type' | 'location'>,
  index: number,
) => `${index + 1}. ${joined([type, location], ', ') || 'Appliance'}`;

/** The engineer signs under this, and the PDF prints it. */
export const DECLARATION =
  'I checked the appliances and flues on this record and found them as it states. The check complied with regulation 26(9) of the Gas Safety (Installation and Use) Regulations 1998.';

export const ACKNOWLEDGEMENT = 'I have been shown the results on this record.';
