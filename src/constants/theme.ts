export type {MaterialDesignIconsIconName as IconName} from '@react-native-vector-icons/material-design-icons/static';

const lightColors = {
  topBar: '#1E3A8A',
  onTopBar: '#FFFFFF',
  onTopBarSecondary: '#CFD9F5',
  topBarHighlight: 'rgba(255, 255, 255, 0.1)',
  primary: '#1E3A8A',
  onPrimary: '#FFFFFF',
  accent: '#F2C94C',
  onAccent: '#101828',
  tint: '#E7EDFD',
  background: '#F8F9FD',
  surface: '#FFFFFF',
  border: '#DCE3F2',
  inputBorder: '#7C879E',
  selectedBorder: '#DCE3F2',
  text: '#101828',
  textSecondary: '#596377',
  success: '#0F7040',
  successBackground: '#DCF7E7',
  warning: '#7A5200',
  warningBackground: '#FCF1CF',
  danger: '#B42318',
  dangerBackground: '#FEE7E5',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  topBar: '#16254F',
  primary: '#A9BFFF',
  onPrimary: '#0D1424',
  tint: '#1D2A4D',
  background: '#0D1424',
  surface: '#162036',
  border: '#2A3757',
  inputBorder: '#7683A3',
  selectedBorder: '#A9BFFF',
  text: '#EEF2FB',
  textSecondary: '#A5B0C8',
  success: '#7BE0A8',
  successBackground: '#12382A',
  warning: '#F5D477',
  warningBackground: '#3D3212',
  danger: '#FFA69E',
  dangerBackground: '#47201F',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = {isDark: false, colors: lightColors};
export const darkTheme: Theme = {isDark: true, colors: darkColors};

export type Tone = 'info' | 'neutral' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, {foreground: ColorName; background: ColorName}> = {
  info: {foreground: 'primary', background: 'tint'},
  neutral: {foreground: 'textSecondary', background: 'tint'},
  success: {foreground: 'success', background: 'successBackground'},
  warning: {foreground: 'warning', background: 'warningBackground'},
  danger: {foreground: 'danger', background: 'dangerBackground'},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const radius = {input: 4, card: 8, sheet: 16, pill: 999} as const;
export const sizes = {touchTarget: 44, input: 48, button: 50, topBar: 52} as const;

export const opacities = {pressed: 0.65, disabled: 0.45} as const;

export const shadows = {
  low: '0 1px 2px rgba(16, 24, 40, 0.16)',
  high: '0 4px 10px rgba(16, 24, 40, 0.28)',
} as const;

// Each name is both the file name (Android) and the PostScript name (iOS), so no style sets fontWeight.
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

/** Android's largest text size. iOS goes past 3, at which a small screen fits only its bars. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: {fontFamily: fonts.medium, fontSize: 28, lineHeight: 34},
  headline: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  title: {fontFamily: fonts.medium, fontSize: 18, lineHeight: 24},
  cardTitle: {fontFamily: fonts.medium, fontSize: 17, lineHeight: 22},
  sectionTitle: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  button: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  compact: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  compactStrong: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 19},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  badge: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
  tabLabel: {fontFamily: fonts.regular, fontSize: 11, lineHeight: 14},
} as const;

export type TextVariant = keyof typeof typography;
