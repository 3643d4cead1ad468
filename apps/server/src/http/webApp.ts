import { serveStatic } from '@hono/node-server/serve-static';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { existsSync } from 'node:fs';
import { WEB_DIR } from '../paths';
import type { Api } from './api';
import { notFound } from './refusal';

const FILE_PATH = /^\/app\/assets\/|^\/app\/[^/]+\.\w+$/;

const SELF = "'self'";

const pageHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // react-native-web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'blob:', 'data:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    mediaSrc: [SELF, 'blob:'],
    workerSrc: [SELF, 'blob:'],
    fontSrc: [SELF, 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: [SELF],
  },
  permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
  strictTransportSecurity: 'max-age=15552000',
});

/** The browser app. A path that is not a file is one of the app's own screens. */
export function addWebApp(api: Api): void {
  api.get('/', (c) => c.redirect('/app/'));
  api.get('/app', (c) => c.redirect('/app/'));

  if (existsSync(WEB_DIR)) {
    api.get(
      '/app/*',
      compress(),
      pageHeaders,
      async (c, next) => {
        await next();
        // Vite puts a hash of the content in the name of each file under assets/.
        const isHashed = c.res.ok && c.req.path.startsWith('/app/assets/');
        c.header('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
      serveStatic({
        root: WEB_DIR,
        rewriteRequestPath: (path) => path.slice('/app'.length),
      }),
      async (c, next) => {
        if (FILE_PATH.test(c.req.path)) throw notFound();
        await next();
      },
      serveStatic({ root: WEB_DIR, path: 'index.html' }),
    );
  }
  api.get('/app/*', () => {
    throw notFound('The browser app has not been built. Run npm run build.');
  });
}
