// Every kind of change, and nothing else: the queue reads stored entries with these.
export { deletionChange } from './deletion.change';
export { moveChange } from './move.change';
export { photoChange, removePhotoChange } from './photo.change';
export { issueChange, recordChange } from './record.change';
export { stopSharingChange } from './stopSharing.change';
export { noAccessChange, reportChange } from './visit.change';
