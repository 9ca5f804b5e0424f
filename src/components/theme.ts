import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** The same in both schemes, because they are drawn over photos. */
const photoColors = {
  marker: '#F5333F',
  onPhoto: '#FFFFFF',
  photoLabel: 'rgba(15, 17, 19, 0.72)',
  scrim: 'rgba(15, 17, 19, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...photoColors,
  background: '#F6F5F1',
  surface: '#FFFFFF',
  muted: '#EBE9E3',
  border: '#DFDCD4',
  segmentThumb: '#FFFFFF',
  text: '#171A1F',
  textSecondary: '#5A6069',
  primary: '#171A1F',
  onPrimary: '#FFFFFF',
  moveIn: '#0B7460',
  moveInTint: '#DFF1EB',
  preMoveOut: '#2B55C8',
  preMoveOutTint: '#E3EAFB',
  postBilling: '#A8480B',
  postBillingTint: '#FBEADB',
  danger: '#B9262B',
  dangerTint: '#FBE6E5',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...photoColors,
  background: '#0F1113',
  surface: '#1B1E22',
  muted: '#282C31',
  border: '#33383E',
  segmentThumb: '#0F1113',
  text: '#F3F3F0',
  textSecondary: '#A3A9B1',
  primary: '#F3F3F0',
  onPrimary: '#0F1113',
  moveIn: '#4FD1B0',
  moveInTint: '#12332C',
  preMoveOut: '#8FB0FF',
  preMoveOutTint: '#1A2748',
  postBilling: '#F5A868',
  postBillingTint: '#3B2513',
  danger: '#FF8A85',
  dangerTint: '#3E1B1B',
};

export const typography = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { card: 18, button: 16, control: 14, thumbnail: 12, round: 999 } as const;
export const sizes = { button: 52, listRow: 52, touchTarget: 44, option: 40, icon: 20 } as const;
export const shadows = {
  thumb: '0 1px 3px rgba(15, 17, 19, 0.14)',
  raised: '0 6px 24px rgba(15, 17, 19, 0.12)',
} as const;

export const MOTION_DURATION_MS = 200;
/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 2;
/** For text in a shape that cannot grow, such as a tab label or a badge on a photo. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** True while the phone is in dark mode. One provider subscribes, instead of every text and icon. */
export const SystemDarkContext = createContext(false);
/** True inside the camera, the photo viewer and Compare. */
export const AlwaysDarkContext = createContext(false);

export function useIsDark(): boolean {
  const isSystemDark = use(SystemDarkContext);
  return use(AlwaysDarkContext) || isSystemDark;
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** True when the system text is so large that rows should wrap and grids become one column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
