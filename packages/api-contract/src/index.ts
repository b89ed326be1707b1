export * from './auth';
export * from './content';
export * from './feedback';
export * from './headword';
export * from './primitives';
export * from './problem';
export * from './progress';
