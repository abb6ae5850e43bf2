import { createCookingTimer, extendCookingTimer, type CookingTimer, type TimerPreset } from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import { useDevice } from '../../../context/appContexts';

interface CookingTimers {
  timers: CookingTimer[];
  startTimer: (preset: TimerPreset) => void;
  addMinute: (timerId: string) => void;
  stopTimer: (timerId: string) => void;
}

export function useCookingTimers(): CookingTimers {
  const { clock } = useDevice();
  const [timers, setTimers] = useState<CookingTimer[]>([]);
  return {
    timers,
    startTimer(preset) {
      const timer = createCookingTimer(preset, clock.now().getTime());
      setTimers(previous => [...previous.filter(({ id }) => id !== preset.id), timer]);
    },
    addMinute(timerId) {
      const nowMs = clock.now().getTime();
      setTimers(previous =>
        previous.map(timer =>
          timer.id === timerId ? extendCookingTimer(timer, secondsInMinute, nowMs) : timer,
        ),
      );
    },
    stopTimer(timerId) {
      setTimers(previous => previous.filter(({ id }) => id !== timerId));
    },
  };
}
