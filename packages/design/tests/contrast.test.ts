import { describe, expect, it } from 'vitest';
import { badgeColours, palettes } from '../src';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.values(palettes))('the $scheme scheme', (palette) => {
  const tones = ['neutral', 'accent', 'good', 'caution', 'danger', 'note'].map((t) => palette[t]);

  it('keeps every ink at AA on every surface', () => {
    const inks = [palette.ink, palette.faintInk, ...tones.map((tone) => tone.ink)];
    const surfaces = [palette.ground, palette.card, palette.raised, ...tones.map((t) => t.wash)];
    for (const ink of inks) {
      for (const surface of surfaces) {
        expect(contrast(ink, surface), `${ink} on ${surface}`).toBeGreaterThanOrEqual(4.5);
      }
    }
  });

  it('keeps filled buttons readable and fields visible', () => {
    expect(contrast(palette.onFill, palette.fill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.onFill, palette.dangerFill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.fieldLine, palette.card)).toBeGreaterThanOrEqual(3);
  });
});

it.each(['signed', 'numbered', 'sprayed'])('keeps the %s badge readable', (badge) => {
  expect(contrast(badgeColours.ink, badgeColours[badge])).toBeGreaterThanOrEqual(4.5);
});
