import { describe, expect, test } from 'vitest';
import { accentNames, buildTheme, formatColor } from '../../src/theme/tokens';

/** WCAG 2's relative luminance. */
function luminance(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: string[]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const below = (ratio: number, inks: string[], grounds: readonly string[]) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => !(contrast(ink, ground) >= ratio)).map((ground) => `${ink} on ${ground}`),
  );

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(below(4.5, ['#767676', '#777777'], ['#FFFFFF'])).toEqual(['#777777 on #FFFFFF']);
});

const themes = accentNames.flatMap((accent) => [buildTheme('light', accent), buildTheme('dark', accent)]);

describe.each(themes)('$key', ({ colors, tones, gradient }) => {
  const allTones = Object.values(tones);

  test('all text keeps 4.5 on every ground and card', () => {
    const inks = [colors.text, ...allTones.map(({ text }) => text)];
    expect(below(4.5, inks, [colors.background, colors.raised, ...allTones.map(({ fill }) => fill)])).toEqual(
      [],
    );
  });

  test('badges keep 4.5', () => {
    expect(allTones.flatMap(({ text, badge }) => below(4.5, [text], [badge]))).toEqual([]);
  });

  test('text keeps 4.5 at both ends of the gradient', () => {
    expect(below(4.5, [colors.onGradient, colors.onGradientMuted], gradient)).toEqual([]);
  });

  test('outlines, dots and bars keep 3', () => {
    expect(
      below(
        3,
        allTones.map(({ mark }) => mark),
        [colors.background, colors.surface],
      ),
    ).toEqual([]);
  });
});

test('a format keeps its dot however it is typed', () => {
  expect(formatColor(' group  FITNESS')).toBe(formatColor('Group fitness'));
  expect(formatColor('Yoga')).not.toBe(formatColor('Pilates'));
});
