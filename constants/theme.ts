export const COLORS = {
  background: '#222222',
  surface: '#2b2b2b',
  inset: '#1c1c1c',
  control: '#3a3a3a',
  divider: '#3d3d3d',
  selection: '#2b384d',
  scrim: 'rgba(0, 0, 0, 0.55)',
  text: '#ededed',
  textMuted: '#b4b4b4',
  textDisabled: '#777777',
  onPrimary: '#ffffff',
  primary: '#2f5aa3',
  link: '#8fb4f5',
  measurement: '#06d6a0',
  measurementOnPaper: '#007a5a',
  warning: '#ffb84d',
  error: '#ff6b6b',
  paper: '#fbfaf6',
  exportPaper: '#ffffff',
  /** The area around a bounded paper. */
  pasteboard: '#d9d7d0',
  instrument: '#dbe4f7',
  grid: '#7f8ea3',
  snapMarker: '#d6249f',
  ink: '#1d1d1f',
  markup: '#d9342b',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 20 } as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'SpaceMono_400Regular',
} as const;

export const FONT_SIZES = { title: 30, heading: 20, body: 16, caption: 13 } as const;

/** The most that the system's text size enlarges the interface's text. */
export const MAX_FONT_SCALE = 1.5;

export const FLOATING_SHADOW = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.28)' } as const;

export const TOUCH_TARGET_SIZE = 44;

export const TABLET_MIN_WIDTH = 768;
