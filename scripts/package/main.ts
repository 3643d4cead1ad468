import { WEB_DIR } from '../../apps/server/src/paths';
import { bundleServer, inCheckout } from './bundleServer';
import { packServer } from './packServer';

if (process.argv.includes('--tarball')) console.log(await packServer(WEB_DIR, inCheckout('dist')));
else await bundleServer(inCheckout('apps/server/dist/cli.js'));
