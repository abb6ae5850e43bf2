export * from './agenda';
export * from './appointment';
export * from './calendarFile';
export * from './question';
