export * from './planReminders';
export * from './reminder';
