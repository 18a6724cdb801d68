import { colors, tones, type ColorName } from './colors';

function getLuminance(name: ColorName) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(colors[name].slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each([
  ...Object.values(tones),
  { foreground: 'textSecondary', background: 'background' },
  { foreground: 'placeholder', background: 'input' },
  { foreground: 'action', background: 'background' },
  { foreground: 'dangerText', background: 'background' },
  { foreground: 'neutralText', background: 'track' },
  { foreground: 'successTint', background: 'action' },
  { foreground: 'textSecondaryOnDark', background: 'dark' },
] as const)(
  'gives $foreground on $background a contrast of 4.5:1',
  ({ foreground, background }) => {
    const luminances = [getLuminance(foreground), getLuminance(background)];

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
