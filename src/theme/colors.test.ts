import { getContrast } from 'color2k';

import { colorNamesByTone, colorsByScheme, type ColorName } from './colors';

const SURFACES: ColorName[] = ['page', 'groupedPage', 'card', 'inset'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'accent',
  'aircon',
  'warning',
  'success',
];

const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...SURFACES.flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(colorNamesByTone),
  { foreground: 'text', background: 'raised' },
  { foreground: 'aircon', background: 'raised' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onSignboard', background: 'signboard' },
  { foreground: 'onToast', background: 'toast' },
  { foreground: 'toastAction', background: 'toast' },
];

test.each(Object.entries(colorsByScheme))('%s text has a contrast of at least 4.5', (_, colors) => {
  const lowContrastPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) => getContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
