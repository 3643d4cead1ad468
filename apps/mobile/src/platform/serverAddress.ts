/** The browser app has one server, its own. On a phone the user names it. */
export const FIXED_SERVER: string | null = null;
