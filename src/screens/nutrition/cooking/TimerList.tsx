import { getTimerRemainingSeconds, type CookingTimer } from '@sorrel/domain';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '../../../constants/theme';
import { useUserSession } from '../../../context/appContexts';
import { TimerRow } from './TimerRow';
import { usePolledClockValue } from './usePolledClockValue';
import { useTimerVibration } from './useTimerVibration';

const MAX_WINDOW_HEIGHT_FRACTION = 0.28;

interface TimerListProps {
  timers: readonly CookingTimer[];
  onAddMinute: (timerId: string) => void;
  onStop: (timerId: string) => void;
}

/** The running and expired timers, soonest first. Mount it only while there is one, because it polls the clock. */
export function TimerList({ timers, onAddMinute, onStop }: TimerListProps): ReactElement {
  const { reminders } = useUserSession();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const hasExpiredTimer = usePolledClockValue(nowMs =>
    timers.some(timer => getTimerRemainingSeconds(timer, nowMs) === 0),
  );

  // A failed request leaves the permission denied, for which the cooking view shows a notice.
  useEffect(() => void reminders.requestPermission().catch(noop), [reminders]);
  useTimerVibration(hasExpiredTimer);

  return (
    <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
      {sortBy(timers, 'endsAtMs').map(timer => (
        <TimerRow
          key={timer.id}
          timer={timer}
          onAddMinute={() => onAddMinute(timer.id)}
          onStop={() => onStop(timer.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xs } });
