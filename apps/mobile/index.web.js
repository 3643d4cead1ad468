import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { resumeSession } from './src/api/session';
import { BookBoxApp } from './src/App';
import { readReminderAccess } from './src/features/reminders/reconciler';

// A new release's service worker removes the old files, which this page may still ask for.
navigator.serviceWorker?.addEventListener('controllerchange', () =>
  addEventListener('vite:preloadError', () => location.reload(), { once: true }),
);

AppRegistry.registerComponent(name, () => BookBoxApp);
// Read before the first drawing, which saves the empty frames that would wait for them.
readReminderAccess();
void resumeSession().then(() =>
  AppRegistry.runApplication(name, { rootTag: document.getElementById('root') }),
);
