export const shelf = {
  title: 'Shelf view',
  row: 'Books on the shelf',
  book: '{{title}}, {{display}}',
  place: '{{at}} of {{total}}',
  hint: 'Hold a book and drag it to move it, or tap it for buttons.',
  facing: 'Which way it faces',
  display: { spine: 'Spine out', edges: 'Edges out' },
  all: { spine: 'All spines out', edges: 'All edges out' },
  turned_one: '1 book turned',
  turned_other: '{{count}} books turned',
  move: {
    first: 'Move to the start',
    left: 'Move left',
    right: 'Move right',
    last: 'Move to the end',
  },
  open: 'Open copy',
  empty: {
    title: 'Nothing on this shelf',
    body: 'Copies that you own stand here. Add one in the Library, or mark imported books as owned.',
    action: 'Go to the Library',
  },
} as const;
