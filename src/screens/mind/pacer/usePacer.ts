import { useNavigation } from '@react-navigation/native';
import { getBreathPhase, type BreathingPace, type BreathPhase } from '@sorrel/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../../context/appContexts';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { completeContent } from '../../../session/goalActions';

const TICK_INTERVAL_MS = 100;
const PACER_CONTENT_ID = 'breathing-pacer';

interface Pacer {
  /** Null unless the pacer is running. */
  phase: BreathPhase | null;
  isFinished: boolean;
  startPacer: () => void;
  stopPacer: () => void;
}

/** Keeps the screen on while it runs, stops once hidden, and records a finished run as a mind activity. */
export function usePacer(pace: BreathingPace, minutes: number): Pacer {
  const device = useDevice();
  const navigation = useNavigation();
  const saveCompletion = useLocalWrite(completeContent);
  const [status, setStatus] = useState<'idle' | 'running' | 'finished'>('idle');
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    const startTime = device.clock.now();
    const releaseWakeLock = device.keepScreenAwake();
    const interval = setInterval(() => {
      const seconds = Math.max(0, differenceInSeconds(device.clock.now(), startTime));
      setElapsedSec(seconds);
      if (getBreathPhase(pace, minutes, seconds) === null) {
        clearInterval(interval);
        setStatus('finished');
        saveCompletion({ area: 'mind', contentId: PACER_CONTENT_ID, minutes });
      }
    }, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        clearInterval(interval);
        setStatus('idle');
      }
    });
    const removeBlurListener = navigation.addListener('blur', () => setStatus('idle'));
    return () => {
      removeBlurListener();
      clearInterval(interval);
      subscription.remove();
      releaseWakeLock();
    };
  }, [status, pace, minutes, device, navigation, saveCompletion]);

  return {
    phase: status === 'running' ? getBreathPhase(pace, minutes, elapsedSec) : null,
    isFinished: status === 'finished',
    startPacer() {
      setElapsedSec(0);
      setStatus('running');
    },
    stopPacer: () => setStatus('idle'),
  };
}
