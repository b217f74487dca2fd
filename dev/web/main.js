import { createRoot } from 'react-dom/client';

const MIN_WORKBENCH_WIDTH = 820;

const isFramed = window.parent !== window;
document.documentElement.classList.toggle('framed', isFramed);

// The workbench's phone frame loads this same page in an iframe.
const rootModule =
  !isFramed && window.innerWidth >= MIN_WORKBENCH_WIDTH
    ? import('./workbench/Workbench.js')
    : import('./BrowserApp.js');

rootModule.then(({ default: Root }) =>
  createRoot(document.getElementById('root')).render(<Root />),
);
