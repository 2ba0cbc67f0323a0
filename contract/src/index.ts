export * from './auth';
export * from './deletion';
export * from './errors';
export * from './fields';
export * from './jobs';
export * from './moves';
export * from './protocol';
