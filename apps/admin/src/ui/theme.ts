import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';

/** The phone app's colors. Each is the CSS variable `--color-<name>`. */
const COLOR_TOKENS = {
  background: { light: '#FAF8F3', dark: '#0E1513' },
  surface: { light: '#FFFFFF', dark: '#18211E' },
  text: { light: '#14201C', dark: '#F1F4F1' },
  border: { light: '#E6E2D8', dark: '#29342F' },
  overlay: { light: '#0E151373', dark: '#000000A6' },
  hero: { light: '#0B5D4B', dark: '#0B5D4B' },
  'on-fill': { light: '#FFFFFF', dark: '#06281F' },
  neutral: { light: '#59655F', dark: '#A3B0AA' },
  'neutral-soft': { light: '#EFECE4', dark: '#232E2A' },
  brand: { light: '#0B6652', dark: '#5CD0AC' },
  'brand-soft': { light: '#E0F0E9', dark: '#14332A' },
  accent: { light: '#875300', dark: '#F2C260' },
  'accent-soft': { light: '#FCF0D6', dark: '#332813' },
  'accent-fill': { light: '#E5AC3A', dark: '#E5AC3A' },
  info: { light: '#2F4E9E', dark: '#A7BCF5' },
  'info-soft': { light: '#E6EBF9', dark: '#1D2744' },
  danger: { light: '#B42318', dark: '#FF9A8E' },
  'danger-soft': { light: '#FDE9E6', dark: '#3D1A16' },
};

/** The values of a component's `color` prop. Each has a `-soft` background on which it has 5:1 contrast. */
const TONES = ['brand', 'accent', 'info', 'danger', 'neutral'] as const;
export type Tone = (typeof TONES)[number];

const MANTINE_VARIABLES = {
  '--mantine-color-body': 'var(--color-surface)',
  '--mantine-color-text': 'var(--color-text)',
  '--mantine-color-dimmed': 'var(--color-neutral)',
  '--mantine-color-placeholder': 'var(--color-neutral)',
  '--mantine-color-error': 'var(--color-danger)',
  '--mantine-color-default': 'var(--color-surface)',
  '--mantine-color-default-hover': 'var(--color-neutral-soft)',
  '--mantine-color-default-color': 'var(--color-text)',
  '--mantine-primary-color-contrast': 'var(--color-on-fill)',
};

function getSchemeVariables(scheme: 'light' | 'dark'): Record<string, string> {
  const tokenEntries = Object.entries(COLOR_TOKENS).map(([name, values]) => [`--color-${name}`, values[scheme]]);
  return { ...Object.fromEntries(tokenEntries), ...MANTINE_VARIABLES };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: getSchemeVariables('light'),
  dark: getSchemeVariables('dark'),
});

const resolveVariantColors: VariantColorsResolver = (input) => {
  const tone = input.color ?? 'brand';
  const strong = `var(--color-${tone})`;
  const soft = `var(--color-${tone}-soft)`;
  const border = '1px solid transparent';
  switch (input.variant) {
    case 'filled':
      return {
        background: strong,
        hover: `color-mix(in srgb, ${strong} 88%, black)`,
        color: 'var(--color-on-fill)',
        border,
      };
    case 'light':
      return { background: soft, hover: `color-mix(in srgb, ${soft} 94%, ${strong})`, color: strong, border };
    case 'subtle':
      return { background: 'transparent', hover: soft, color: strong, border };
    default:
      return defaultVariantColorsResolver(input);
  }
};

const OVERLAY_PROPS = { bg: 'var(--color-overlay)' };

export const theme = createTheme({
  fontFamily: '"Plus Jakarta Sans Variable", system-ui, sans-serif',
  fontSizes: { xs: '0.75rem', sm: '0.875rem', md: '0.9375rem', lg: '1.0625rem', xl: '1.25rem' },
  headings: {
    fontWeight: '700',
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.22', fontWeight: '800' },
      h2: { fontSize: '1rem', lineHeight: '1.375' },
      h3: { fontSize: '0.875rem', lineHeight: '1.43' },
    },
  },
  radius: { xs: '0.25rem', sm: '0.5rem', md: '0.625rem', lg: '1.125rem', xl: '2rem' },
  defaultRadius: 'md',
  primaryColor: 'brand',
  colors: {
    ...Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(`var(--color-${tone})`)])),
    // Mantine's components take their borders and fills from these two scales.
    gray: [
      '#FAF8F3',
      '#F4F1EA',
      '#EFECE4',
      '#E6E2D8',
      '#D3CEC0',
      '#8A948E',
      '#59655F',
      '#414D47',
      '#29342F',
      '#14201C',
    ],
    dark: [
      '#F1F4F1',
      '#CBD4CF',
      '#A3B0AA',
      '#76837D',
      '#37443E',
      '#29342F',
      '#1D2724',
      '#18211E',
      '#131B18',
      '#0E1513',
    ],
  },
  variantColorResolver: resolveVariantColors,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', color: 'neutral', radius: 'xl', size: 32 } },
    Anchor: { defaultProps: { fw: 600, fz: 'inherit' } },
    Badge: { defaultProps: { variant: 'light', tt: 'none', fz: 'xs', h: 22, lts: 0 } },
    Button: { defaultProps: { radius: 'xl' } },
    Checkbox: { defaultProps: { radius: 'xs', iconColor: 'var(--color-on-fill)' } },
    Drawer: {
      defaultProps: {
        position: 'right',
        padding: 'lg',
        overlayProps: OVERLAY_PROPS,
        closeButtonProps: { 'aria-label': 'Close' },
      },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        overlayProps: OVERLAY_PROPS,
        closeButtonProps: { 'aria-label': 'Close' },
      },
    },
    Text: { defaultProps: { size: 'sm' } },
  },
});
