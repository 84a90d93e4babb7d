const shared = {
  action: ['#7C3AED', '#2563EB'],
  onAction: '#FFFFFF',
  brand: '#7C3AED',
  danger: '#B91C1C',
  outline: '#64748B',
  veil: 'rgba(2,6,23,0.72)',
  viewfinder: '#020617',
  grid: 'rgba(100,116,139,0.3)',
  mapShade: 'rgba(124,58,237,0.14)',
  covers: {
    pictureBook: ['#C2410C', '#9A3412'],
    comic: ['#0369A1', '#1E40AF'],
    manga: ['#BE185D', '#86198F'],
    novel: ['#047857', '#115E59'],
    other: ['#6D28D9', '#3730A3'],
  },
};

export const PALETTES = {
  dark: {
    ...shared,
    scheme: 'dark',
    page: '#0F172A',
    entryPage: ['#0F172A', '#1E1040', '#0F172A'],
    card: '#1E293B',
    frosted: 'rgba(30,41,59,0.72)',
    bar: 'rgba(11,15,26,0.94)',
    text: '#FFFFFF',
    supporting: '#94A3B8',
    accent: '#A78BFA',
    chosen: 'rgba(124,58,237,0.3)',
    glow: 'rgba(124,58,237,0.16)',
    hairline: 'rgba(255,255,255,0.08)',
    tones: {
      accent: { ink: '#C4B5FD', tint: 'rgba(124,58,237,0.2)' },
      error: { ink: '#FCA5A5', tint: 'rgba(248,113,113,0.12)' },
      success: { ink: '#34D399', tint: 'rgba(52,211,153,0.12)' },
      warning: { ink: '#FBBF24', tint: 'rgba(251,191,36,0.14)' },
      plain: { ink: '#CBD5E1', tint: 'rgba(148,163,184,0.16)' },
    },
  },
  light: {
    ...shared,
    scheme: 'light',
    page: '#F8FAFC',
    entryPage: ['#F8FAFC', '#EDE9FE', '#F8FAFC'],
    card: '#FFFFFF',
    frosted: 'rgba(255,255,255,0.9)',
    bar: 'rgba(255,255,255,0.94)',
    text: '#0F172A',
    supporting: '#475569',
    accent: '#6D28D9',
    chosen: 'rgba(124,58,237,0.16)',
    glow: 'rgba(124,58,237,0.08)',
    hairline: 'rgba(15,23,42,0.08)',
    tones: {
      accent: { ink: '#6D28D9', tint: 'rgba(124,58,237,0.1)' },
      error: { ink: '#B91C1C', tint: 'rgba(220,38,38,0.08)' },
      success: { ink: '#065F46', tint: 'rgba(16,185,129,0.14)' },
      warning: { ink: '#92400E', tint: 'rgba(245,158,11,0.16)' },
      plain: { ink: '#475569', tint: 'rgba(100,116,139,0.12)' },
    },
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const CORNER = { control: 14, card: 18, dialog: 24, sheet: 28, round: 999 };
export const TOUCH = 44;
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };
export const CENTRED = { alignItems: 'center', justifyContent: 'center' };
export const ROW = { flexDirection: 'row', alignItems: 'center' };

export const TYPE = {
  entryTitle: { fontSize: 28, fontWeight: '800', lineHeight: 34 },
  title: { fontSize: 22, fontWeight: '800', lineHeight: 28 },
  heading: { fontSize: 18, fontWeight: '800', lineHeight: 24 },
  strong: { fontSize: 15, fontWeight: '700', lineHeight: 20 },
  body: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 17 },
  badge: { fontSize: 12, fontWeight: '700', lineHeight: 16 },
  group: {
    fontSize: 12,
    fontWeight: '700',
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
