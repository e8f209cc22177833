// Every colour, size and shadow in the app. Light is clean teal; dark is neon on near-black.

const lightColors = {
  page: '#EEF1F4',
  card: '#FFFFFF',
  // Fields, chips and bubbles that sit on a card or on the page.
  well: 'rgba(14,17,22,0.06)',
  bar: 'rgba(255,255,255,0.98)',
  scrim: 'rgba(14,17,22,0.5)',
  border: 'rgba(14,17,22,0.12)',
  text: '#0E1116',
  secondary: '#3D4552',
  faint: '#59626F',
  // `accent` fills shapes and `onAccent` labels them. Bright teal is too pale to read, so text takes `accentText`.
  accent: '#00C2CB',
  onAccent: '#0E1116',
  accentText: '#006F79',
  accentSecond: '#006F79',
  tint: 'rgba(0,194,203,0.16)',
  danger: '#B71C1C',
  dangerTint: 'rgba(198,40,40,0.1)',
  success: '#15703A',
  streak: '#C2410C',
  star: '#A15C00',
  toast: '#1C212A',
  onToast: '#FFFFFF',
};

const darkColors = {
  page: '#050505',
  card: '#0E0E12',
  well: 'rgba(255,255,255,0.08)',
  bar: 'rgba(28,28,32,0.98)',
  scrim: 'rgba(0,0,0,0.7)',
  border: 'rgba(255,255,255,0.1)',
  text: '#FFFFFF',
  secondary: 'rgba(255,255,255,0.72)',
  faint: 'rgba(255,255,255,0.58)',
  accent: '#FF3DAD',
  onAccent: '#050505',
  accentText: '#FF5CBA',
  accentSecond: '#3DA9FF',
  tint: 'rgba(255,61,173,0.18)',
  danger: '#FF7A70',
  dangerTint: 'rgba(255,122,112,0.14)',
  success: '#4ADE80',
  streak: '#FF6B35',
  star: '#FFC83D',
  toast: '#F2F2F5',
  onToast: '#0E1116',
};

const shared = {
  radius: { sm: 10, md: 16, card: 20, lg: 22, xl: 28, header: 30, pill: 999 },
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  size: { target: 44, button: 52, tabBar: 68, column: 520 },
  type: {
    display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
    header: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.5 },
    title: { fontSize: 20, lineHeight: 25, fontWeight: '800', letterSpacing: -0.3 },
    heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
    strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
    reading: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
    body: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
    label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    overline: { fontSize: 11, lineHeight: 14, fontWeight: '800', letterSpacing: 0.8, textTransform: 'uppercase' },
  },
};

export const themes = {
  light: {
    ...shared,
    name: 'light',
    dark: false,
    colors: lightColors,
    gradients: {
      accent: ['#00C2CB', '#5BD4D9'],
      hero: ['#A8D8FF', '#87CEEB'],
      sky: ['#4C97D9', '#7DBBE8', '#B7DCEF', '#F3E3C4'],
    },
    // Values for the `boxShadow` style.
    shadows: {
      card: '0 4px 16px rgba(14,17,22,0.12)',
      floating: '0 12px 24px rgba(14,17,22,0.18)',
      glow: '0 4px 12px rgba(0,194,203,0.35)',
    },
  },
  dark: {
    ...shared,
    name: 'dark',
    dark: true,
    colors: darkColors,
    gradients: {
      accent: ['#FF3DAD', '#9A63FF', '#3DA9FF'],
      hero: ['#1B1030', '#0A0617'],
      sky: ['#0B1026', '#1B2735'],
    },
    shadows: {
      card: '0 6px 18px rgba(255,61,173,0.14)',
      floating: '0 12px 24px rgba(0,0,0,0.6)',
      glow: '0 4px 12px rgba(255,61,173,0.5)',
    },
  },
};
