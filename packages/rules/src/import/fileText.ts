import { checkImportSize, ImportRefusal } from './refusal';

const SAVE_AS_CSV = 'Open it in a spreadsheet and save it as “CSV UTF-8”.';

/** What people pick by mistake, told by how the file starts. */
const OTHER_FORMATS: [start: RegExp, message: string][] = [
  [
    /^PK.*(\[Content_Types\]|_rels\/|xl\/|docProps\/)/s,
    `This is an Excel workbook (.xlsx), not a CSV file. ${SAVE_AS_CSV}`,
  ],
  [
    /^PK.*(opendocument|Index\/.*\.iwa)/s,
    `This is a spreadsheet workbook (.ods or .numbers), not a CSV file. ${SAVE_AS_CSV}`,
  ],
  // eslint-disable-next-line no-control-regex
  [/^PK[\x03\x05]/, 'This is a ZIP archive. Unzip it and pick the CSV file inside.'],
  [/^\xd0\xcf/, `This is an Excel workbook (.xls), not a CSV file. ${SAVE_AS_CSV}`],
  [/^%PDF/, 'This is a PDF, not a CSV file. Export your library as CSV and pick that file.'],
  [/^\s*<(!doctype|html|\?xml)/i, 'This is a web page, not a CSV file. Download the export again.'],
];

export function fileText(bytes: Uint8Array): string {
  checkImportSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 512));
  const other = OTHER_FORMATS.find(([signature]) => signature.test(start));
  if (other) throw new ImportRefusal(other[1]);

  const notUtf8 = new ImportRefusal(`This file is not UTF-8 text. ${SAVE_AS_CSV}`);
  // UTF-16 without a byte order mark is valid UTF-8, but half of it is zeros.
  if (start.split('\0').length > start.length / 4 + 1) throw notUtf8;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8;
  }
}
