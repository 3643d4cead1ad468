export const viewer = {
  title: '3D viewer',
  open: 'View in 3D',
  book: 'The book in 3D',
  show: 'Side to show',
  sides: {
    front: 'Front',
    foreEdge: 'Fore-edge',
    back: 'Back',
    spine: 'Spine',
    top: 'Top',
    bottom: 'Bottom',
  },
  left: 'Turn left',
  right: 'Turn right',
  jacket: 'Jacket on',
  notes: {
    shown: 'Drag the book to turn it.',
    missing: 'This side is grey because it has no photo.',
    never: 'The seven photos do not cover this side.',
    notLoaded: 'This side’s photo is not on this device yet.',
  },
  empty: {
    title: 'No photos yet',
    body: 'The 3D book is made from this copy’s photos. One is enough to start.',
  },
  noGraphics: {
    title: 'This device could not draw the book',
    body: 'The 3D viewer needs WebGL 2, which is missing, turned off or has stopped. The photos are still on the copy’s page.',
  },
  notLoaded: {
    title: 'The 3D viewer did not load',
    body: 'Check your connection, then reload the app.',
  },
} as const;
