/** Runs the app's own logic on files and prints one JSON value. Each kind is a module here. */
const KINDS = ['skips', 'isbn', 'barcode', 'import', 'edges'];

interface ProbeModule {
  probe(files: string[]): Promise<unknown>;
}

const [kind = '', ...files] = process.argv.slice(2);

try {
  if (!KINDS.includes(kind) || files.length === 0) {
    throw new Error(`Usage: npm run -s probe -- ${KINDS.join('|')} FILE...`);
  }
  const { probe } = (await import(`./${kind}.ts`)) as ProbeModule;
  console.log(JSON.stringify(await probe(files)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

export {};
