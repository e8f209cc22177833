import { processColor } from 'react-native';
import { themes } from '../theme';

function channels(colour) {
  const argb = processColor(colour);
  return { alpha: (argb >>> 24) / 255, rgb: [16, 8, 0].map((shift) => ((argb >> shift) & 255) / 255) };
}

/** Paints colours over each other, the last on top. */
const paint = (layers) =>
  layers
    .map(channels)
    .reduce((under, { alpha, rgb }) => rgb.map((top, i) => top * alpha + under[i] * (1 - alpha)), [0, 0, 0]);

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink, ground) {
  const [a, b] = [luminance(paint([...ground, ink])), luminance(paint(ground))];
  return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);
}

test("the measure agrees with WCAG's own figures", () => {
  expect(contrast('#000', ['#FFF'])).toBeCloseTo(21);
  expect(contrast('#767676', ['#FFF'])).toBeCloseTo(4.54);
});

test('both themes define the same tokens', () => {
  for (const group of ['colors', 'gradients', 'shadows']) {
    expect(Object.keys(themes.dark[group])).toEqual(Object.keys(themes.light[group]));
  }
});

test.each(Object.keys(themes))(
  'text keeps a contrast of 4.5, and stars of 3, on every ground they are used on, in %s',
  (name) => {
    const { colors, gradients } = themes[name];
    const surfaces = [[colors.page], [colors.card], [colors.page, colors.bar]];
    const covered = (cover) => surfaces.slice(0, 2).map((surface) => [...surface, cover]);
    const stops = (gradient) => gradient.map((stop) => [stop]);
    const uses = [
      [['text', 'secondary', 'faint', 'accentText', 'accentSecond', 'danger', 'success', 'streak'], surfaces],
      [['star'], surfaces, 3],
      [
        ['text', 'secondary', 'faint', 'accentText'],
        [...covered(colors.well), ...covered(colors.tint)],
      ],
      [['danger'], covered(colors.dangerTint)],
      [['onAccent'], [[colors.accent], ...stops(gradients.accent)]],
      [['text'], [...stops(gradients.sky), ...stops(gradients.hero)]],
      [['onToast'], [[colors.toast]]],
    ];
    const failures = uses.flatMap(([tones, grounds, least = 4.5]) =>
      tones.flatMap((tone) =>
        grounds.filter((ground) => contrast(colors[tone], ground) < least).map((ground) => `${tone} on ${ground}`),
      ),
    );
    expect(failures).toEqual([]);
  },
);
