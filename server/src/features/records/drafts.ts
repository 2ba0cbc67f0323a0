import { isDeepStrictEqual } from 'node:util';
import {
  enforce,
  recordSchema,
  Refusal,
  refuseDraft,
  withForcedAnswers,
  type GasRecord,
} from '@fluebook/contract';
import type { Sql } from '../../database/database';
import { holdJob } from '../jobs/moves';

export async function storedRecordOf(sql: Sql, jobId: string) {
  const [row] = await sql<{ id: string; pdfKey: string | null }>(
    `select id, pdf_key as "pdfKey", job_id as "jobId", owner_name as "ownerName",
            owner_address as "ownerAddress", tightness_pass as "tightnessPass",
            engineer_signature_key as "engineerSignatureKey",
            customer_signature_key as "customerSignatureKey",
            customer_absent_reason as "customerAbsentReason",
            to_json(array(select appliance from (
              select id, location, type, make, model, flue_type as "flueType",
                     operating_pressure_mbar as "operatingPressureMbar", co_co2_ratio as "coCo2Ratio",
                     safety_device_ok as "safetyDeviceOk", ventilation_ok as "ventilationOk",
                     flue_ok as "flueOk", safe_to_use as "safeToUse"
              from appliance_check where record_id = record.id order by position
            ) appliance)) as appliances,
            to_json(array(select fault from (
              select id, appliance_id as "applianceId", description, category, action_taken as "actionTaken"
              from defect where record_id = record.id order by position
            ) fault)) as defects
     from gas_safety_record record where job_id = $1`,
    [jobId],
  );
  return (
    row && { id: row.id, pdfKey: row.pdfKey, record: recordSchema.parse(row) }
  );
}

/** A record and its job, held as `holdJob` holds one. `pdfKey` is set once it is issued. */
export async function holdRecord(sql: Sql, id: string) {
  const [found] = await sql<{ jobId: string }>(
    'select job_id as "jobId" from gas_safety_record where id = $1',
    [id],
  );
  const job = found && (await holdJob(sql, found.jobId));
  const stored = job && (await storedRecordOf(sql, job.id));
  if (!stored) {
    throw new Refusal('record_not_found');
  }
  return { job, ...stored };
}

async function replaceDraft(sql: Sql, id: string, record: GasRecord) {
  await sql(
    `update gas_safety_record
     set owner_name = $2, owner_address = $3, tightness_pass = $4, engineer_signature_key = $5,
         customer_signature_key = $6, customer_absent_reason = nullif($7, '')
     where id = $1`,
    [
      id,
      record.ownerName,
      record.ownerAddress,
      record.tightnessPass,
      record.engineerSignatureKey,
      record.customerSignatureKey,
      record.customerAbsentReason,
    ],
  );
  await sql('delete from defect where record_id = $1', [id]);
  await sql('delete from appliance_check where record_id = $1', [id]);
  await sql(
    `insert into appliance_check (
       record_id, id, location, type, make, model, flue_type, operating_pressure_mbar, co_co2_ratio,
       safety_device_ok, ventilation_ok, flue_ok, safe_to_use, position)
     select $1, * from rows from (json_to_recordset($2) as (
       id uuid, location text, type text, make text, model text, "flueType" flue_type,
       "operatingPressureMbar" numeric, "coCo2Ratio" numeric,
       "safetyDeviceOk" boolean, "ventilationOk" boolean, "flueOk" boolean, "safeToUse" boolean
     )) with ordinality`,
    [id, JSON.stringify(record.appliances)],
  );
  await sql(
    `insert into defect (record_id, id, appliance_id, description, category, action_taken, position)
     select $1, * from rows from (json_to_recordset($2) as (
       id uuid, "applianceId" uuid, description text, category defect_category, "actionTaken" text
     )) with ordinality`,
    [id, JSON.stringify(record.defects)],
  );
}

export async function saveDraft(
  sql: Sql,
  id: string,
  sent: GasRecord,
): Promise<void> {
  const record = withForcedAnswers(sent);
  await holdJob(sql, record.jobId);
  const stored = await storedRecordOf(sql, record.jobId);
  if (stored && stored.id !== id) {
    throw new Refusal('id_taken', {
      message: 'This job already has a record, under another id.',
    });
  }
  if (stored?.pdfKey) {
    if (!isDeepStrictEqual(stored.record, record)) {
      throw new Refusal('record_issued');
    }
    return;
  }
  enforce(refuseDraft(record));
  if (!stored) {
    await sql('insert into gas_safety_record (id, job_id) values ($1, $2)', [
      id,
      record.jobId,
    ]);
  }
  await replaceDraft(sql, id, record);
}
