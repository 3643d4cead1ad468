/** PostScript names, which are also the file names in the app's assets. */
export const typefaces = {
  title: 'SpaceGrotesk-SemiBold',
  text: 'Geist-Regular',
  strong: 'Geist-SemiBold',
  figure: 'GeistMono-Medium',
} as const;

export const typeScale = {
  hero: { fontFamily: typefaces.title, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: typefaces.title, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: typefaces.title, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: typefaces.text, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: typefaces.strong, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: typefaces.text, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: typefaces.strong, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: typefaces.strong, fontSize: 11, lineHeight: 14 },
  figure: { fontFamily: typefaces.figure, fontSize: 14, lineHeight: 20 },
  caption: {
    fontFamily: typefaces.figure,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

export type TypeStyle = keyof typeof typeScale;
