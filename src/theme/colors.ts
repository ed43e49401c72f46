export type Scheme = 'light' | 'dark';

/** Red is for alerts, errors and deleting; violet means Auto. */
export type Tone = 'neutral' | 'good' | 'warning' | 'error' | 'auto';

const shared = {
  night: '#0B1020',
  primary: '#FFB340',
  halo: '#FFB3401F',
  onPrimary: '#1B1200',
  banner: '#FFD36B',
  alarm: '#D8150F',
  alarmFlash: '#6E0603',
  alarmButton: '#140202',
  onAlarm: '#FFFFFF',
  thumb: '#FFFFFF',
  blackout: '#000000',
  scrim: '#000000A6',
  /** Drive's panels: dark enough for their text over a sunlit picture. */
  glass: '#07090FE0',
  holdFill: '#8F2620',
};

const dark = {
  ...shared,
  screen: '#07090F',
  card: '#151923',
  muted: '#202634',
  selected: '#3A4358',
  line: '#2B3242',
  outline: '#6B7488',
  text: '#F5F6FA',
  detail: '#A9B0C0',
  tint: '#FFB340',
  neutral: '#A9B0C0',
  neutralFill: '#202634',
  good: '#64D68B',
  goodFill: '#12301E',
  goodMark: '#2FB35A',
  warning: '#FFD36B',
  warningFill: '#382A0C',
  error: '#FF9B95',
  errorFill: '#3D1715',
  errorMark: '#F2453A',
  auto: '#B4B0FF',
  autoFill: '#25224E',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  ...shared,
  screen: '#F2F3F7',
  card: '#FFFFFF',
  muted: '#EEF0F5',
  selected: '#FFFFFF',
  line: '#D8DBE3',
  outline: '#838A9B',
  text: '#11131A',
  detail: '#565C6B',
  tint: '#955400',
  neutral: '#565C6B',
  neutralFill: '#E8EAF1',
  good: '#14713A',
  goodFill: '#DFF5E6',
  goodMark: '#1F9D4B',
  warning: '#825200',
  warningFill: '#FFEFCB',
  error: '#B92A22',
  errorFill: '#FDE6E4',
  errorMark: '#E5372C',
  auto: '#4642C2',
  autoFill: '#EAE8FF',
};

export const palettes: Record<Scheme, Palette> = { light, dark };
