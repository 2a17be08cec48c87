import { colord, extend } from 'colord';
import contrastPlugin from 'colord/plugins/a11y';

import { palettes } from '../palettes';

extend([contrastPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TONES = ['primary', 'secondary', 'warning', 'danger', 'neutral'];
const SURFACES = ['page', 'card'];
const NIGHT_SURFACES = ['night', 'nightPanel', 'nightControl'];

// Each text color, with the backgrounds that it is drawn on.
const TEXT_BACKGROUNDS = {
  text: [...SURFACES, ...TONES.map((tone) => `${tone}Tint`)],
  textSecondary: [...SURFACES, ...TONES.map((tone) => `${tone}Tint`)],
  ...Object.fromEntries(TONES.map((tone) => [tone, [...SURFACES, `${tone}Tint`]])),
  card: ['text'],
  onSolid: TONES,
  onAccent: ['accent'],
  onGold: ['gold'],
  onNight: [...NIGHT_SURFACES, 'heroStart', 'heroEnd'],
  onNightSecondary: NIGHT_SURFACES,
  gold: ['nightPanel'],
  accent: ['nightControl'],
};
// A selected dish row is tinted, and shows its price notes in the secondary tone.
TEXT_BACKGROUNDS.secondary.push('primaryTint');

function listLowContrasts(palette, backgroundsByColor, minContrast) {
  return Object.entries(backgroundsByColor)
    .flatMap(([color, backgrounds]) =>
      backgrounds.map((background) => ({
        pair: `${color} on ${background}`,
        contrast: colord(palette[color]).contrast(palette[background]),
      })),
    )
    .filter(({ contrast }) => contrast < minContrast);
}

test('both palettes define the same colors', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test('defines every color of the pairs', () => {
    const names = Object.entries(TEXT_BACKGROUNDS).flat(2);

    expect(names.filter((name) => !(name in palette))).toEqual([]);
  });

  test('gives text a contrast of at least 4.5', () => {
    expect(listLowContrasts(palette, TEXT_BACKGROUNDS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('gives the border of a control a contrast of at least 3', () => {
    expect(listLowContrasts(palette, { controlBorder: ['card'] }, MIN_CONTROL_CONTRAST)).toEqual(
      [],
    );
  });
});
