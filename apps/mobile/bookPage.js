// The 3D viewer as one page that needs no network, for the phone's web view.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:";

function buildBookPage() {
  const [script] = buildSync({
    entryPoints: [path.join(__dirname, 'src/platform/book3d/page.tsx')],
    bundle: true,
    minify: true,
    write: false,
    target: 'safari15',
    define: { 'process.env.NODE_ENV': '"production"' },
  }).outputFiles;
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin: 0"><div id="root" style="position: fixed; inset: 0"></div>
<script>${script.text}</script>`;
}

/** Writes the page as a module that exports `html`, and returns the module's folder. */
function writeBookPage() {
  const folder = path.join(__dirname, 'dist/book-page');
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'index.json'), JSON.stringify({ html: buildBookPage() }));
  return folder;
}

module.exports = { buildBookPage, writeBookPage };
