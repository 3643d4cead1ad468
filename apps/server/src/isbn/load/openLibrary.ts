import { z } from 'zod';
import type { Staging } from './staging';

// The dumps are edited by the public: a field of the wrong shape counts as missing.
const text = z.string().catch('');
const texts = z.array(text).catch([]);

const authorSchema = z.object({ name: text });
const editionSchema = z.object({
  isbn_13: texts,
  isbn_10: texts,
  title: text,
  by_statement: text,
  authors: z.array(z.object({ key: text })).catch([]),
  edition_name: text,
  physical_format: text,
});

function parseRecord<T>(schema: z.ZodType<T>, json: string): T | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** A line is five columns between tabs: type, key, revision, time, and the record as JSON. */
export function stageDumpLine(staging: Staging, line: string): void {
  const [type, key = '', , , json = ''] = line.split('\t');
  if (type === '/type/author') {
    const name = parseRecord(authorSchema, json)?.name;
    if (name) staging.addAuthor(key, name);
  } else if (type === '/type/edition') {
    const record = parseRecord(editionSchema, json);
    if (!record) return void staging.skipped++;
    staging.addEdition({
      isbns: [...record.isbn_13, ...record.isbn_10],
      title: record.title,
      author: record.by_statement.replace(/^by |\.$/gi, ''),
      authorKeys: record.authors.map((author) => author.key),
      edition: [record.edition_name, record.physical_format].filter(Boolean).join(', '),
    });
  }
}
