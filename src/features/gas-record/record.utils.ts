import type { CustomerAppliance, GasRecord, Job } from '@fluebook/contract';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import type { RecordDraft } from '../../services/drafts/schemas';

export type RecordForm = UseFormReturn<RecordDraft>;

/** No check is ever answered for the engineer. */
export const newAppliance = (
  known?: CustomerAppliance,
): RecordDraft['appliances'][number] => ({
  id: newId(),
  location: known?.location ?? '',
  type: known?.type ?? '',
  make: known?.make ?? '',
  model: known?.model ?? '',
  flueType: known?.flueType ?? null,
  operatingPressureMbar: '',
  coCo2Ratio: '',
  safetyDeviceOk: null,
  ventilationOk: null,
  flueOk: null,
  safeToUse: null,
});

export const newDefect = (
  applianceId: string | null,
): RecordDraft['defects'][number] => ({
  id: newId(),
  applianceId,
  description: '',
  category: null,
  actionTaken: '',
});

export const newDraft = (job: Job): RecordDraft => ({
  jobId: job.id,
  ownerName: '',
  ownerAddress: '',
  appliances: job.appliances.map(newAppliance),
  defects: [],
  tightnessPass: null,
  engineerSignatureKey: null,
  customerSignatureKey: null,
  customerAbsentReason: '',
});

export const draftOf = (record: GasRecord): RecordDraft => ({
  ...record,
  appliances: record.appliances.map(appliance => ({
    ...appliance,
    operatingPressureMbar: String(appliance.operatingPressureMbar ?? ''),
    coCo2Ratio: String(appliance.coCo2Ratio ?? ''),
  })),
});
