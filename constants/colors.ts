export type ColorScheme = 'light' | 'dark';

export type ToneName = 'neutral' | 'tint' | 'good' | 'warning' | 'danger' | 'breathing' | 'sleep' | 'feeding' | 'audio';

/** The colours of one subject or status. */
export interface Tone {
  /** Card and banner background. */
  fill: string;
  /** Background of an icon badge or pill, on `fill` or on a card. */
  badge: string;
  /** Text and icons on `fill`, `badge`, a card or the background. Also a solid button, labelled in `onTint`. */
  text: string;
  /** Chart marks and bars. Not for text. */
  chart: string;
}

export interface Palette {
  background: string;
  card: string;
  border: string;
  /** The unfilled part of a bar, slider or switch. */
  track: string;
  textStrong: string;
  textBody: string;
  /** On the background and on cards. On a tone's fill, use `textBody`. */
  textSecondary: string;
  tint: string;
  onTint: string;
  switchThumb: string;
  backdrop: string;
  tones: Record<ToneName, Tone>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#f9fafb',
    card: '#ffffff',
    border: '#e5e7eb',
    track: '#d1d5db',
    textStrong: '#1f2937',
    textBody: '#4b5563',
    textSecondary: '#6b7280',
    tint: '#08739a',
    onTint: '#ffffff',
    switchThumb: '#ffffff',
    backdrop: '#00000080',
    tones: {
      neutral: { fill: '#f3f4f6', badge: '#e5e7eb', text: '#4b5563', chart: '#9ca3af' },
      tint: { fill: '#eef6fa', badge: '#e0eff5', text: '#08739a', chart: '#08739a' },
      good: { fill: '#dcfce7', badge: '#dcfce7', text: '#166534', chart: '#16a34a' },
      warning: { fill: '#fef3c7', badge: '#fde68a', text: '#92400e', chart: '#e8a85a' },
      danger: { fill: '#fef2f2', badge: '#fee2e2', text: '#b91c1c', chart: '#dc2626' },
      breathing: { fill: '#f0f7f7', badge: '#d9ebeb', text: '#2b6a6a', chart: '#23898a' },
      sleep: { fill: '#f5f3f8', badge: '#e5e0f0', text: '#5b4a85', chart: '#7c3aed' },
      feeding: { fill: '#fef5f3', badge: '#fbe0d9', text: '#a83f23', chart: '#e8785a' },
      audio: { fill: '#fdf8f0', badge: '#f8e9d0', text: '#8a5a0f', chart: '#b7791f' },
    },
  },
  dark: {
    background: '#111827',
    card: '#1f2937',
    border: '#374151',
    track: '#4b5563',
    textStrong: '#f9fafb',
    textBody: '#d1d5db',
    textSecondary: '#9ca3af',
    tint: '#60a5fa',
    onTint: '#111827',
    switchThumb: '#ffffff',
    backdrop: '#000000b3',
    tones: {
      neutral: { fill: '#273242', badge: '#374151', text: '#d1d5db', chart: '#6b7280' },
      tint: { fill: '#14243d', badge: '#1b3252', text: '#60a5fa', chart: '#60a5fa' },
      good: { fill: '#052e16', badge: '#052e16', text: '#4ade80', chart: '#4ade80' },
      warning: { fill: '#451a03', badge: '#5c2a07', text: '#fbbf24', chart: '#e8a85a' },
      danger: { fill: '#450a0a', badge: '#5c1212', text: '#fca5a5', chart: '#f87171' },
      breathing: { fill: '#162a2a', badge: '#1f3f3f', text: '#7fd1cb', chart: '#7fd1cb' },
      sleep: { fill: '#1a1526', badge: '#2f2748', text: '#a898d0', chart: '#a78bfa' },
      feeding: { fill: '#2d1a14', badge: '#42241a', text: '#e8785a', chart: '#e8785a' },
      audio: { fill: '#2a1f0d', badge: '#44310f', text: '#e8a85a', chart: '#e8a85a' },
    },
  },
};

/** The alarm overlay has the same colours in light and dark. */
export const OVERLAY_COLORS = {
  urgent: '#b91c1c',
  battery: '#b45309',
  wake: '#5b4a85',
  text: '#ffffff',
  panel: '#00000047',
  halo: '#ffffff2e',
} as const;

export const CARD_SHADOW = '0 2px 8px #00000014';
export const RAISED_SHADOW = '0 4px 16px #00000033';

/** Returns the six-digit hex `color` at `opacity`, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
