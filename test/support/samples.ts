import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const picture = (width = 320, height = 240, background = '#7c8798') =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpeg = await picture().jpeg().toBuffer();

/** As large as a real photo from the app. */
export const noisyJpeg = (width = 2048, height = 1536, quality = 70) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 24 },
    },
  })
    .jpeg({ quality })
    .toBuffer();

export const signatureJpeg = await sharp(
  Buffer.from(`<svg width="600" height="300"><rect width="600" height="300" fill="white"/>
    <path d="M90 200c40-130 60-90 50-10s50-110 70-50-10 80 40 20 30 30 80 0 60 20 150-30"
          fill="none" stroke="#1b2433" stroke-width="5"/></svg>`),
)
  .jpeg()
  .toBuffer();

export const samplePhoto = (job, kind, overrides = {}) => ({
  id: randomUUID(),
  jobId: job.id,
  kind,
  takenAt: new Date().toISOString(),
  ...overrides,
});

export const sampleReport = (job, overrides = {}) => ({
  jobId: job.id,
  findings: 'The diverter valve had stuck.',
  workDone: 'Replaced the valve.',
  parts: [{ name: 'Diverter valve', qty: 1 }],
  ...overrides,
});

export const sampleLog = (photo, overrides = {}) => ({
  id: randomUUID(),
  jobId: photo.jobId,
  arrivedAt: photo.takenAt,
  attempts: ['knocked'],
  photoId: photo.id,
  ...overrides,
});

export const sampleAppliance = (overrides = {}) => ({
  id: randomUUID(),
  location: 'Kitchen',
  type: 'Combi boiler',
  make: 'Calder',
  model: 'C30',
  flueType: 'room_sealed',
  operatingPressureMbar: 20.1,
  coCo2Ratio: 0.0004,
  safetyDeviceOk: true,
  ventilationOk: true,
  flueOk: true,
  safeToUse: true,
  ...overrides,
});

export const sampleDefect = (overrides = {}) => ({
  id: randomUUID(),
  applianceId: null,
  description: 'The flue joint has parted.',
  category: 'immediately_dangerous',
  actionTaken: 'Capped off and labelled.',
  ...overrides,
});

/** Lacks only the engineer's signature. */
export const sampleRecord = (job, overrides = {}) => ({
  jobId: job.id,
  ownerName: 'Kirkgate Lettings',
  ownerAddress: '3 Cloth Row, Leeds LS2 7DJ',
  appliances: [sampleAppliance()],
  defects: [],
  tightnessPass: true,
  engineerSignatureKey: null,
  customerSignatureKey: null,
  customerAbsentReason: 'At work',
  ...overrides,
});
