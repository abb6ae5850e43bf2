import { useEffect } from 'react';

import { useUserSession } from '../context/appContexts';
import { useToday } from './useClock';
import { useForegroundListener } from './useForegroundListener';

/** Reconciles reminders on each foreground and date change. The session does so after each edit and sync. */
export function useReminderTriggers(): void {
  const { reminders } = useUserSession();
  const today = useToday();
  useForegroundListener(() => void reminders.requestReconciliation());
  useEffect(() => void reminders.requestReconciliation(), [reminders, today]);
}
