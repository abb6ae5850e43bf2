export * from './checkIn';
export * from './checkInWarning';
