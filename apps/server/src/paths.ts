import { fileURLToPath } from 'node:url';

// These hold from src/, from the bundle in dist/ and in the packed package.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_DIR = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
