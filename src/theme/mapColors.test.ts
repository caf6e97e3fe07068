import { getContrast } from 'color2k';

import { mapColorsByScheme } from './mapColors';

describe.each(Object.entries(mapColorsByScheme))('%s map', (_, colors) => {
  const textColors = Object.entries(colors).filter(([name]) => /(Label|Place)$/.test(name));

  test.each(textColors)('%s has a contrast of 4.5 against its halo', (_name, color) => {
    expect(getContrast(color, colors.labelHalo)).toBeGreaterThanOrEqual(4.5);
  });
});
