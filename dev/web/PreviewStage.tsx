import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { useEffect, useState, type ReactElement } from 'react';

import { FAILURE_MODES, type FailureMode } from '../controlState';
import { NotificationControl } from './NotificationControl';
import { getControls, subscribeToControls, updateControls } from './previewControls';
import { previewClock } from './standIns/previewClock';
import { TextSizeControl } from './TextSizeControl';

const FAILURE_LABELS: Record<FailureMode, string> = {
  none: 'Works normally',
  slow: 'Replies after 5 seconds',
  timeout: 'Never replies',
  serverError: 'Replies with status 500',
  dropReply: 'Commits, then drops the reply',
};

const CLOCK_STEPS_MS = {
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+1 week': millisecondsInWeek,
};

function setClockTime(localDateTime: string): void {
  if (localDateTime) {
    void updateControls({ clockOffsetMs: new Date(localDateTime).getTime() - Date.now() });
  }
}

/** The app in a phone-sized frame, beside the controls. An iframe gives it a phone's window dimensions. */
export function PreviewStage(): ReactElement {
  const [controls, setControls] = useState(getControls);
  useEffect(() => subscribeToControls(() => setControls(getControls())), []);

  return (
    <main className="stage">
      <iframe title="Sorrel" src={location.href} />
      <aside className="controls">
        <h1>Preview controls</h1>
        <label>
          <input
            type="checkbox"
            defaultChecked={controls.isOffline}
            onChange={event => void updateControls({ isOffline: event.target.checked })}
          />{' '}
          Offline
        </label>
        <fieldset>
          <legend>Clock of the app and the server</legend>
          <input
            type="datetime-local"
            aria-label="Date and time"
            value={format(previewClock.now(), "yyyy-MM-dd'T'HH:mm")}
            onChange={event => setClockTime(event.target.value)}
          />
          {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
            <button
              key={label}
              onClick={() => void updateControls({ clockOffsetMs: controls.clockOffsetMs + stepMs })}
            >
              {label}
            </button>
          ))}
          <button onClick={() => void updateControls({ clockOffsetMs: 0 })}>Real time</button>
        </fieldset>
        <fieldset>
          <legend>Server</legend>
          <select
            aria-label="Failure mode"
            value={controls.failureMode}
            onChange={event => void updateControls({ failureMode: event.target.value as FailureMode })}
          >
            {FAILURE_MODES.map(mode => (
              <option key={mode} value={mode}>
                {FAILURE_LABELS[mode]}
              </option>
            ))}
          </select>
        </fieldset>
        <TextSizeControl fontScale={controls.fontScale} />
        <NotificationControl mode={controls.notificationMode} />
        <label>
          <input
            type="checkbox"
            checked={controls.isCameraDenied}
            onChange={event => void updateControls({ isCameraDenied: event.target.checked })}
          />{' '}
          Camera denied
        </label>
        <label>
          <input
            type="checkbox"
            checked={controls.isWebPageFailing}
            onChange={event => void updateControls({ isWebPageFailing: event.target.checked })}
          />{' '}
          Web pages fail
        </label>
      </aside>
    </main>
  );
}
