import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { StorageErrorScreen } from '../../src/screens/startup/StorageErrorScreen';
import { loadControls } from './previewControls';
import { createPreviewDevice } from './previewDevice';
import { PreviewStage } from './PreviewStage';
import { installAppearanceEvents } from './standIns/appearanceEvents';
import { FontScaleProvider, installFontScaling } from './standIns/fontScaling';
import { deleteIndexedDbStore } from './standIns/indexedDbStore';

const MIN_STAGE_WIDTH = 820;

/** The app, or the storage error screen if IndexedDB cannot be opened. */
async function createAppElement(): Promise<ReactElement> {
  const device = await createPreviewDevice().catch((error: unknown) => console.warn(error));
  return device ? (
    <App device={device} />
  ) : (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StorageErrorScreen
          onRetry={() => location.reload()}
          onReset={() => void deleteIndexedDbStore().then(() => location.reload())}
        />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

async function renderPreview(): Promise<void> {
  await loadControls();
  installAppearanceEvents();
  installFontScaling();
  // Browser tests set the server's clock, and then fire this event.
  window.addEventListener('reloadControls', () => void loadControls());

  const isStage = window.self === window.top && window.innerWidth >= MIN_STAGE_WIDTH;
  const element = isStage ? (
    <PreviewStage />
  ) : (
    <FontScaleProvider>{await createAppElement()}</FontScaleProvider>
  );
  createRoot(document.getElementById('root')!).render(element);
}

void renderPreview();
