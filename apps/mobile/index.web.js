import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { BookBoxApp } from './src/App';

// A new release's service worker removes the old files, which this page may still ask for.
navigator.serviceWorker?.addEventListener('controllerchange', () =>
  addEventListener('vite:preloadError', () => location.reload(), { once: true }),
);

AppRegistry.registerComponent(name, () => BookBoxApp);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
