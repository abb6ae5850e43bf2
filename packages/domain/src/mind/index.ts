export * from './mindSession';
