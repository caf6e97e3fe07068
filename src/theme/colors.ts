export type ColorScheme = 'light' | 'dark';

const lightColors = {
  page: '#FFFFFF',
  groupedPage: '#F6F7F8',
  card: '#FFFFFF',
  inset: '#F2F2F7',
  raised: '#FFFFFF',
  hairline: '#E5E5EA',
  border: '#E5E5EA',
  outline: '#C7C7CC',
  text: '#1C1C1E',
  secondaryText: '#5F6672',
  brand: '#FF6F00',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  accentTint: '#FFF3E0',
  aircon: '#0B62C4',
  airconTint: '#E6F1FD',
  warning: '#C62828',
  warningTint: '#FDECEC',
  success: '#17753A',
  successTint: '#E5F5EA',
  feeder: '#334155',
  onFeeder: '#FFFFFF',
  signboard: '#1C1C1E',
  signboardBorder: '#1C1C1E',
  onSignboard: '#FFFFFF',
  airconOnSignboard: '#85C2FF',
  toast: '#2C2C2E',
  onToast: '#FFFFFF',
  toastAction: '#FFA866',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#0F0F0F',
  groupedPage: '#0F0F0F',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  raised: '#444447',
  hairline: '#2C2C2E',
  border: '#3A3A3C',
  outline: '#545458',
  text: '#FFFFFF',
  secondaryText: '#A1A1A6',
  brand: '#FF6F00',
  accent: '#FF8A33',
  onAccent: '#1A1005',
  accentTint: '#452B19',
  aircon: '#85C2FF',
  airconTint: '#16304B',
  warning: '#FF8580',
  warningTint: '#45201F',
  success: '#5BD584',
  successTint: '#173824',
  feeder: '#CBD5E1',
  onFeeder: '#111827',
  signboard: '#050505',
  signboardBorder: '#545458',
  onSignboard: '#FFFFFF',
  airconOnSignboard: '#85C2FF',
  toast: '#3A3A3C',
  onToast: '#FFFFFF',
  toastAction: '#FFA866',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export type Tone = 'neutral' | 'accent' | 'aircon' | 'warning' | 'success';

/** The colour pair of a tinted element, such as a badge, a notice or an icon tile. */
export const colorNamesByTone: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'secondaryText', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentTint' },
  aircon: { foreground: 'aircon', background: 'airconTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
};
