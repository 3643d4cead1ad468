export interface TextFile {
  /** With its extension. */
  name: string;
  /** The media type, such as `text/csv`. */
  type: string;
  text: string;
}
