import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { loadControls } from './previewControls';
import { createPreviewDevice } from './previewDevice';
import { PreviewStage } from './PreviewStage';

const MIN_STAGE_WIDTH = 820;

async function renderPreview(): Promise<void> {
  await loadControls();
  // Browser tests set the server's clock, and then fire this event.
  window.addEventListener('reloadControls', () => void loadControls());

  const isStage = window.self === window.top && window.innerWidth >= MIN_STAGE_WIDTH;
  const element = isStage ? <PreviewStage /> : <App device={await createPreviewDevice()} />;
  createRoot(document.getElementById('root')!).render(element);
}

void renderPreview();
