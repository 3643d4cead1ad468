import { parseIsbn } from '@bookbox/rules';
import { TEXT_LIMITS } from '@bookbox/schemas';
import Sqlite from 'better-sqlite3';

export interface FileEdition {
  isbns: string[];
  title: string;
  /** Used when none of `authorKeys` has a name. */
  author: string;
  authorKeys: string[];
  edition: string;
}

export interface StagedEdition {
  isbn: number;
  title: string;
  author: string;
  edition: string;
}

function tidy(text: string, max: number): string {
  return text.replace(/\s+/g, ' ').trim().slice(0, max);
}

/**
 * A scratch database that holds what the files say until all have been read. It keeps memory flat,
 * lets authors come after their editions, and hands the editions over in ISBN order, which writes
 * each page of the catalog once.
 */
export class Staging {
  skipped = 0;
  staged = 0;
  private readonly sqlite: Sqlite.Database;
  private readonly insertEdition: Sqlite.Statement;
  private readonly insertAuthor: Sqlite.Statement;

  constructor(file: string) {
    this.sqlite = new Sqlite(file);
    this.sqlite.exec(`
      pragma synchronous = off;
      create table editions (isbn integer, title text, author text, author_keys text, edition text);
      create table authors (key text primary key, name text) without rowid;
      begin`);
    this.insertEdition = this.sqlite.prepare('insert into editions values (?, ?, ?, ?, ?)');
    this.insertAuthor = this.sqlite.prepare('replace into authors values (?, ?)');
  }

  addEdition({ isbns, title, author, authorKeys, edition }: FileEdition): void {
    const valid = new Set(isbns.flatMap((isbn) => parseIsbn(isbn) ?? []));
    const name = tidy(title, TEXT_LIMITS.title);
    if (valid.size === 0 || name === '') return void this.skipped++;
    const rest = [
      tidy(author, TEXT_LIMITS.title),
      JSON.stringify(authorKeys.slice(0, 3)),
      tidy(edition, TEXT_LIMITS.name),
    ];
    for (const isbn of valid) this.insertEdition.run(Number(isbn), name, ...rest);
    this.staged += valid.size;
  }

  addAuthor(key: string, name: string): void {
    this.insertAuthor.run(key, tidy(name, TEXT_LIMITS.name));
  }

  /** Of several with one ISBN, the last in the files comes last. */
  inIsbnOrder(): IterableIterator<StagedEdition> {
    const query = `
      select isbn, title, edition, coalesce((
        select group_concat(name, ', ' order by listed.key)
        from json_each(author_keys) listed join authors on authors.key = listed.value
      ), author) as author
      from editions order by isbn, rowid`;
    return this.sqlite.prepare<[], StagedEdition>(query).iterate();
  }

  close(): void {
    this.sqlite.close();
  }
}
