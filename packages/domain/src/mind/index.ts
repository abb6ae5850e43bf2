export * from './course';
export * from './mindSession';
