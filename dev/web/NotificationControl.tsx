import type { ReactElement } from 'react';

import { updateControls, type NotificationMode } from './previewControls';

const MODE_LABELS: Record<NotificationMode, string> = {
  allowed: 'Allowed',
  inexact: 'Allowed, no exact alarms',
  denied: 'Denied',
};

export function NotificationControl({ mode }: { mode: NotificationMode }): ReactElement {
  return (
    <fieldset>
      <legend>Notifications</legend>
      <select
        aria-label="Notification permission"
        value={mode}
        onChange={event => void updateControls({ notificationMode: event.target.value as NotificationMode })}
      >
        {Object.entries(MODE_LABELS).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </fieldset>
  );
}
