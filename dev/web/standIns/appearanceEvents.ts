import { Appearance } from 'react-native';

/**
 * Chromium drops the `change` event of a media query whose `matches` is read first, and react-native-web reads
 * it on every render. A screen with a running timer then keeps the old colours. This query is never read.
 */
export function installAppearanceEvents(): void {
  const darkModeQuery = matchMedia('(prefers-color-scheme: dark)');
  Appearance.addChangeListener = listener => {
    const handleChange = (event: MediaQueryListEvent): void =>
      listener({ colorScheme: event.matches ? 'dark' : 'light' });
    darkModeQuery.addEventListener('change', handleChange);
    return { remove: () => darkModeQuery.removeEventListener('change', handleChange) };
  };
}
