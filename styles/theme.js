import { StyleSheet } from 'react-native-unistyles';

const type = (fontFamily, fontSize, lineHeight, rest) => ({
  fontFamily,
  fontSize,
  lineHeight,
  ...rest,
});

/** The least size of whatever can be tapped. */
export const TARGET = 44;
export const GUTTER = 16;
/** Keeps a column readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' };

const shared = {
  radius: { control: 12, card: 18, pill: 20, hero: 24 },
  gutter: GUTTER,
  target: TARGET,
  column: COLUMN,
  type: {
    display: type('Inter-ExtraBold', 36, 42, { letterSpacing: -0.8 }),
    title: type('Inter-ExtraBold', 28, 34, { letterSpacing: -0.7 }),
    headline: type('Inter-ExtraBold', 23, 29, { letterSpacing: -0.4 }),
    subtitle: type('Inter-Bold', 19, 25),
    section: type('Inter-Bold', 17, 22),
    strong: type('Inter-Bold', 16, 21),
    control: type('Inter-SemiBold', 15, 20),
    lead: type('Inter-Regular', 16, 23),
    body: type('Inter-Regular', 14, 20),
    caption: type('Inter-Regular', 13, 18),
    label: type('Inter-SemiBold', 13, 18),
    tag: type('Inter-SemiBold', 12, 16),
    eyebrow: type('Inter-Bold', 11, 15, { letterSpacing: 1.2, textTransform: 'uppercase' }),
  },
};

const onHero = {
  onHero: '#FFFFFF',
  onHeroSoft: '#C7D7FB',
  heroGlass: 'rgba(255, 255, 255, 0.14)',
  onFill: '#FFFFFF',
  gold: '#D49B3F',
  // For what must be dark on white in either theme, such as a QR code.
  paper: '#FFFFFF',
  ink: '#0F172A',
};

// A tone is a pair: `action` is drawn on `actionSoft`, and so on.
const light = {
  ...shared,
  dark: false,
  shadow: '0 2px 10px rgba(26, 86, 219, 0.06)',
  colors: {
    ...onHero,
    background: '#F8FAFF',
    surface: '#FFFFFF',
    border: '#E4E8EE',
    borderStrong: '#C5CEDC',
    scrim: 'rgba(15, 23, 42, 0.48)',
    heroFrom: '#1E3A6E',
    heroTo: '#152C4F',
    text: '#0F172A',
    textSoft: '#475569',
    textMuted: '#5B6779',
    fill: '#1A56DB',
    action: '#1A56DB',
    actionSoft: '#DBEAFE',
    success: '#0F766E',
    successSoft: '#D1FAE5',
    warning: '#92400E',
    warningSoft: '#FEF3C7',
    danger: '#B91C1C',
    dangerSoft: '#FEE2E2',
    accent: '#6D28D9',
    accentSoft: '#F0EAFE',
    neutral: '#475569',
    neutralSoft: '#EEF2F7',
  },
};

const dark = {
  ...shared,
  dark: true,
  shadow: '0 2px 10px rgba(0, 0, 0, 0.25)',
  colors: {
    ...onHero,
    background: '#0B1220',
    surface: '#151F32',
    border: '#27344B',
    borderStrong: '#44546F',
    scrim: 'rgba(0, 0, 0, 0.62)',
    heroFrom: '#24457F',
    heroTo: '#182F57',
    text: '#F1F5F9',
    textSoft: '#C2CCDB',
    textMuted: '#9FADC2',
    fill: '#2B66EA',
    action: '#8FB4FF',
    actionSoft: '#1B2F57',
    success: '#5EDBC4',
    successSoft: '#113A38',
    warning: '#F5C56B',
    warningSoft: '#3F2F12',
    danger: '#FCA5A5',
    dangerSoft: '#471C22',
    accent: '#C9B5FD',
    accentSoft: '#2F2458',
    neutral: '#C2CCDB',
    neutralSoft: '#222E45',
  },
};

StyleSheet.configure({ themes: { light, dark }, settings: { adaptiveThemes: true } });
