import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { type BrowserServices, createBrowserServices } from './browserServices';

declare global {
  interface Window {
    /** Lets the browser console and Playwright control the fakes. */
    preview: { services: BrowserServices; startApp(): void };
  }
}

const pageUrl = new URL(location.href);
const services = await createBrowserServices(pageUrl.searchParams.get('endpoint') === 'fake');

// A phone has its fonts before the first frame.
await Promise.all([...document.fonts].map(font => font.load()));

function startApp(): void {
  pageUrl.searchParams.delete('paused');
  history.replaceState(null, '', pageUrl);
  createRoot(document.getElementById('root')!).render(<App services={services} />);
}

window.preview = { services, startApp };

// `?paused` leaves time to seed data and inject faults before the app reads anything.
if (!pageUrl.searchParams.has('paused')) {
  startApp();
}
