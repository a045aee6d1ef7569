import { createRoot } from 'react-dom/client';

import './fonts.css';
import { forwardLinkToOpener, isSystemBrowser } from './services/links';

const MAX_PHONE_WIDTH = 500;

async function startPreview() {
  const root = createRoot(document.getElementById('root')!);
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    const { PreviewPage } = await import('./frame/PreviewPage');
    root.render(<PreviewPage />);
  } else {
    const { PhoneScreen } = await import('./phoneScreen');
    root.render(<PhoneScreen />);
  }
}

if (isSystemBrowser()) {
  forwardLinkToOpener();
} else {
  startPreview();
}
