import { globSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

// Importers are type-checked against the phone's file alone, so nothing else would notice a gap.
const source = path.resolve(import.meta.dirname, '../../src');
const twins = globSync('**/*.web.{ts,tsx}', { cwd: source }).flatMap((web) => {
  const [phone] = globSync(web.replace(/\.web\.tsx?$/, '.{ts,tsx}'), { cwd: source });
  return phone ? [{ web, phone }] : [];
});

const program = ts.createProgram(
  twins.flatMap(({ web, phone }) => [web, phone]).map((file) => path.join(source, file)),
  { noResolve: true, noLib: true, types: [], jsx: ts.JsxEmit.Preserve },
);
const checker = program.getTypeChecker();

function exportedValues(file: string) {
  const module = checker.getSymbolAtLocation(program.getSourceFile(path.join(source, file)));
  return checker
    .getExportsOfModule(module)
    .filter(({ flags }) => flags & (ts.SymbolFlags.Value | ts.SymbolFlags.Alias))
    .map(({ name }) => name)
    .sort();
}

test.each(twins)('$web exports all that $phone does', ({ web, phone }) => {
  expect(exportedValues(phone)).not.toEqual([]);
  expect(exportedValues(web)).toEqual(expect.arrayContaining(exportedValues(phone)));
});
