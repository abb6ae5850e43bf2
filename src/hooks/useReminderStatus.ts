import { useQuery } from '@tanstack/react-query';

import { useUserSession } from '../context/appContexts';
import type { ReminderStatus } from '../notifications/reminderReconciler';

export function useReminderStatus(): ReminderStatus {
  const { reminders } = useUserSession();
  const getStatus = (): ReminderStatus => reminders.getStatus();
  return useQuery({ queryKey: ['reminderStatus'], queryFn: getStatus, initialData: getStatus }).data;
}
