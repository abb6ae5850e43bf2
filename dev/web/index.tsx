import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { loadControls } from './previewControls';
import { createPreviewDevice } from './previewDevice';
import { PreviewStage } from './PreviewStage';
import { installAppearanceEvents } from './standIns/appearanceEvents';
import { FontScaleProvider, installFontScaling } from './standIns/fontScaling';

const MIN_STAGE_WIDTH = 820;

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
    <FontScaleProvider>
      <App device={await createPreviewDevice()} />
    </FontScaleProvider>
  );
  createRoot(document.getElementById('root')!).render(element);
}

void renderPreview();
