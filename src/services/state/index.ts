export * from './contexts';
export { useLoaded } from './useLoaded';
export { useObserved } from './useObserved';
export { usePosition } from './usePosition';
export { useTask } from './useTask';
export { useToday } from './useToday';
export { useVisit } from './useVisit';
