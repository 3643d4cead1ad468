/** Made up, as is the box: no reveal or sale is invented for a real company. */
export const QUILLCRATE = {
  name: 'Quillcrate',
  siteUrl: 'https://example.com',
  waitlistOnly: true,
};

export const SPOILER = {
  boxId: 'quillcrate',
  month: '2027-02',
  kind: 'book',
  label: 'leak',
  title: 'The Salt Crown',
  author: 'Mara Quill',
  edges: 'Stencilled waves',
  endpapers: 'A drowned library',
  artists: ['Ines Harrow', 'Teo Lark'],
  spoiler: true,
};

export const SALE = {
  name: 'Winter warehouse sale',
  kind: 'warehouse_sale',
  startsAt: '2027-01-29T17:00:00.000Z',
  url: 'https://example.com/sale',
};
