import type { PhotoKind } from '@fluebook/contract';

/** The tags by which one change depends on another. Each names something that the server has. */
export const ties = {
  noActiveJob: 'no-active-job',
  status: (jobId: string) => `status/${jobId}`,
  report: (jobId: string) => `report/${jobId}`,
  record: (jobId: string) => `record/${jobId}`,
  picture: (storageKey: string) => `picture/${storageKey}`,
  anyPhoto: (jobId: string, kind: PhotoKind) => `any-photo/${jobId}/${kind}`,
  removals: (jobId: string, kind: PhotoKind) => `removals/${jobId}/${kind}`,
};
