import { newTrackingSchema } from '@fluebook/contract';
import { postTrackingEnd } from '../../api/endpoints/travel.api';
import { ignoring } from '../../api/errors';
import { defineChange } from '../change';

export const stopSharingChange = defineChange(
  'stop-sharing',
  newTrackingSchema,
  ({ id, jobId }) => ({
    key: `stop-sharing/${id}`,
    jobId,
    title: 'Stop sharing',
    urgent: true,
    // A link that was never made, or has gone with its job, needs no ending.
    deliver: ({ send }) =>
      postTrackingEnd(send, id).catch(ignoring('sharing_not_found')),
  }),
);
