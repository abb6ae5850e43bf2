import { useDevice } from '../context/appContexts';
import { useForegroundListener } from './useForegroundListener';

/** Applies a new time zone on foreground, unless the reload that it may need would discard a form's input. */
export function useTimeZoneTrigger(hasUnsavedForm: boolean): void {
  const device = useDevice();
  useForegroundListener(() => {
    if (!hasUnsavedForm) {
      void device.applyTimeZoneChange();
    }
  });
}
