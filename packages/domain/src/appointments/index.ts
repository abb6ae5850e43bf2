export * from './agenda';
export * from './appointment';
export * from './appointmentForm';
export * from './calendarFile';
export * from './question';
export * from './series';
