import { newDeletionRequestSchema } from '@fluebook/contract';
import { postDeletionRequest } from '../../api/endpoints/deletion.api';
import { defineChange } from '../change';

export const deletionChange = defineChange(
  'deletion',
  newDeletionRequestSchema,
  request => ({
    key: `deletion/${request.id}`,
    title: 'Data deletion request',
    text: request.reason ?? undefined,
    deliver: ({ send }) => postDeletionRequest(send, request),
  }),
);
