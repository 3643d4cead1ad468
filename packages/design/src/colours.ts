export type Scheme = 'dark' | 'light';

/** What a colour means. Each has ink for text, a wash to put behind it and a line for borders. */
export type Tone = 'neutral' | 'accent' | 'good' | 'caution' | 'danger' | 'note';

export interface ToneColours {
  ink: string;
  wash: string;
  line: string;
}

export interface Palette extends Record<Tone, ToneColours> {
  scheme: Scheme;
  ground: string;
  card: string;
  raised: string;
  line: string;
  /** The border of a field, which has to be seen to be found. */
  fieldLine: string;
  ink: string;
  faintInk: string;
  /** Solid fills, with `onFill` for what is written on them. */
  fill: string;
  dangerFill: string;
  onFill: string;
  veil: string;
}

const fills = { fill: '#8650e0', dangerFill: '#c62f3b', onFill: '#ffffff' };

export const palettes: Record<Scheme, Palette> = {
  dark: {
    ...fills,
    scheme: 'dark',
    ground: '#09090b',
    card: '#121216',
    raised: '#1d1d23',
    line: '#2a2a32',
    fieldLine: '#666673',
    ink: '#f4f4f6',
    faintInk: '#a3a3b0',
    veil: 'rgba(0, 0, 0, 0.66)',
    neutral: { ink: '#b9b9c4', wash: '#1d1d23', line: '#33333c' },
    accent: { ink: '#bfa2f7', wash: '#221839', line: '#52368a' },
    good: { ink: '#62d99a', wash: '#10261c', line: '#215c3e' },
    caution: { ink: '#f7c453', wash: '#2b210d', line: '#6b5016' },
    danger: { ink: '#ff9299', wash: '#311417', line: '#7a2b32' },
    note: { ink: '#7cc7fb', wash: '#0f2232', line: '#21527a' },
  },
  light: {
    ...fills,
    scheme: 'light',
    ground: '#f7f7f9',
    card: '#ffffff',
    raised: '#ededf1',
    line: '#dedee4',
    fieldLine: '#8a8a96',
    ink: '#111116',
    faintInk: '#5b5b68',
    veil: 'rgba(17, 17, 22, 0.5)',
    neutral: { ink: '#4a4a56', wash: '#ededf1', line: '#d3d3db' },
    accent: { ink: '#6429c8', wash: '#f0e9fd', line: '#c8b0f3' },
    good: { ink: '#12683c', wash: '#e3f6eb', line: '#9bd5b4' },
    caution: { ink: '#7d5000', wash: '#fdf2d7', line: '#e7c574' },
    danger: { ink: '#ad1f2b', wash: '#fdeaeb', line: '#f0aab0' },
    note: { ink: '#0d5c96', wash: '#e4f2fd', line: '#9ccbef' },
  },
};

/** The same in both schemes, because they sit on covers. */
export const badgeColours = {
  signed: '#fbbf24',
  numbered: '#7dd3fc',
  sprayed: '#fda4af',
  ink: '#111116',
} as const;

/** For whatever is drawn over a camera preview or a photograph. */
export const overlayColours = {
  ground: '#000000',
  shade: 'rgba(0, 0, 0, 0.55)',
  ink: '#ffffff',
  found: '#62d99a',
} as const;

/** A side of the 3D book that no photo shows. */
export const UNPHOTOGRAPHED_GREY = '#8a8a8a';

/** For drawing a book's pages where there is no photo of them. */
export const pageColours = {
  paper: '#efe7d3',
  shade: 'rgba(60, 40, 10, 0.25)',
  gilt: '#d9ae45',
} as const;

/** A book without a photo is drawn in a hue that its title always gives. */
export function coverColours(title: string): Record<'top' | 'middle' | 'bottom' | 'spray', string> {
  let hue = 0;
  for (let at = 0; at < title.length; at++) hue = (hue * 31 + title.charCodeAt(at)) % 359;
  return {
    top: `hsl(${hue}, 42%, 28%)`,
    middle: `hsl(${hue}, 36%, 17%)`,
    bottom: `hsl(${(hue + 30) % 360}, 30%, 9%)`,
    spray: `hsl(${hue}, 58%, 56%)`,
  };
}
