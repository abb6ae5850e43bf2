export function requestWakeLock(): () => void {
  // Browsers refuse the lock for a hidden or headless page.
  const lock = navigator.wakeLock.request('screen').catch(() => undefined);
  return () => void lock.then(sentinel => sentinel?.release());
}
