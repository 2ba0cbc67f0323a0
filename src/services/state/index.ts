export * from './contexts';
export { useObserved } from './useObserved';
export { useTask } from './useTask';
export { useToday } from './useToday';
