export * from './chatIndex';
export * from './chatTopic';
export * from './findDrugAdvice';
export * from './helpline';
export * from './keywords/findKeywordErrors';
export * from './matchMessage';
