import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app';
import { emulatePhoneInput } from './emulatePhoneInput';
import { NotificationBanners } from './panel/NotificationBanners';
import { Panel } from './panel/Panel';
import { loadRequestedSamples, requestSamples } from './samples/loadSamples';
import { advanceClock, emitLifecycle, useSimulator } from './simulator';
import { createBrowserServices } from './standins';
import { fileSystem, startFileServer } from './standins/fileSystem';

function getElement(elementId: string): HTMLElement {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`index.html has no element with id ${elementId}`);
  return element;
}

const appRoot = createRoot(getElement('app'));

function showStatus(message: string): void {
  appRoot.render(<p className="message">{message}</p>);
}

/** Only one tab can hold the database. Resolves once this one does, and never releases it. */
function acquireDatabaseLock(): Promise<void> {
  const timer = setTimeout(
    () => showStatus('Jotback is open in another tab. Close that tab to continue here.'),
    500,
  );
  return new Promise((resolve) => {
    void navigator.locks.request('jotback-database', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    });
  });
}

emulatePhoneInput(getElement('app'));

// Browser tests and benchmarks use these controls instead of the panel.
Object.assign(window, {
  simulator: {
    store: useSimulator,
    files: fileSystem,
    advanceClock,
    emitLifecycle,
    requestSamples,
  },
});

createRoot(getElement('panel')).render(<Panel />);
await Promise.all([acquireDatabaseLock(), startFileServer()]);

const services = createBrowserServices();
await loadRequestedSamples(services, showStatus).catch(console.error);

const App = createApp(services);
appRoot.render(<App />);
createRoot(getElement('notifications')).render(<NotificationBanners />);
