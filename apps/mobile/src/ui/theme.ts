import { useColorScheme } from 'react-native';

const lightColors = {
  background: '#FAF8F3',
  surface: '#FFFFFF',
  surfaceMuted: '#EFECE4',
  surfaceRaised: '#FFFFFF',
  border: '#E6E2D8',
  text: '#14201C',
  textMuted: '#59655F',
  brand: '#0B6652',
  onBrand: '#FFFFFF',
  brandSoft: '#E0F0E9',
  accent: '#875300',
  accentSoft: '#FCF0D6',
  accentFill: '#E5AC3A',
  info: '#2F4E9E',
  infoSoft: '#E6EBF9',
  danger: '#B42318',
  dangerSoft: '#FDE9E6',
  hero: '#0B5D4B',
  onHero: '#FFFFFF',
  onHeroMuted: '#CFE6DE',
  onHeroAccent: '#F2C260',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0E1513',
  surface: '#18211E',
  surfaceMuted: '#232E2A',
  surfaceRaised: '#3B4842',
  border: '#29342F',
  text: '#F1F4F1',
  textMuted: '#A3B0AA',
  brand: '#5CD0AC',
  onBrand: '#06281F',
  brandSoft: '#14332A',
  accent: '#F2C260',
  accentSoft: '#332813',
  info: '#A7BCF5',
  infoSoft: '#1D2744',
  danger: '#FF9A8E',
  dangerSoft: '#3D1A16',
};

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

export type Tone = 'brand' | 'accent' | 'info' | 'danger' | 'neutral';

/** Each foreground has a contrast of at least 5:1 on its background. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  brand: { foreground: 'brand', background: 'brandSoft' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
};

export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const RADIUS = { input: 14, card: 18, hero: 22, pill: 999 };

/** Only for what floats above the map or a photo. The light ring outlines it in the dark theme. */
export const FLOATING_SHADOW = '0 0 0 1px rgba(255, 255, 255, 0.1), 0 2px 10px rgba(20, 32, 28, 0.18)';

export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};
