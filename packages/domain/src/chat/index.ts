export * from './chatTopic';
export * from './helpline';
