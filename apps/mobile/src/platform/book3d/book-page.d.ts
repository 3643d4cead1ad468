/** Built from `page.tsx` whenever Metro starts. See `bookPage.js`. */
declare module 'book-page' {
  export const html: string;
}
