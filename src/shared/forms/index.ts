export { AddAnother } from './AddAnother';
export { Chapter, Pair } from './Chapter';
export { Marked } from './Marked';
export { Pills, type Option } from './Pills';
export { useDraftForm } from './useDraftForm';
