// Every kind of change, and nothing else: the queue reads stored entries with these.
export { deletionChange } from './deletion.change';
export { moveChange } from './move.change';
