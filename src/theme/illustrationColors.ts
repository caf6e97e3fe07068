import { colorsByScheme, type ColorScheme } from './colors';

const { light, dark } = colorsByScheme;

const lightColors = {
  backdrop: light.accentTint,
  scenery: '#FFDDB5',
  ground: '#D9D9DF',
  guide: '#9A9FA9',
  paper: '#FFFFFF',
  paperShade: '#ECECF1',
  brand: light.brand,
  brandShade: '#D95300',
  yellow: '#FFC533',
  white: '#FFFFFF',
  chrome: '#DDE1E7',
  chromeShade: '#A9B0BB',
  glass: '#FFE9CC',
  ink: light.signboard,
  inkOutline: light.signboardBorder,
  success: '#1F9D4D',
};

export type IllustrationColors = typeof lightColors;

export const illustrationColorsByScheme: Record<ColorScheme, IllustrationColors> = {
  light: lightColors,
  dark: {
    ...lightColors,
    backdrop: '#33261C',
    scenery: '#553722',
    ground: '#5E5E63',
    guide: dark.secondaryText,
    paper: '#3E3E42',
    paperShade: '#323236',
    chrome: '#C9CED6',
    chromeShade: '#8C939E',
    ink: dark.signboard,
    inkOutline: dark.signboardBorder,
    success: '#2DB862',
  },
};
