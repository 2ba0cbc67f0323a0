export type Tone = 'neutral' | 'brand' | 'warning' | 'success' | 'danger';

export const lightPalette = {
  page: '#f8fafc',
  surface: '#ffffff',
  text: '#1b2433',
  quiet: '#4b5565',
  divider: '#e2e7ee',
  outline: '#7c8798',
  brand: '#0b4f9e',
  onBrand: '#ffffff',
  header: '#0b4f9e',
  onHeader: '#ffffff',
  headerTile: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(15, 21, 29, 0.6)',
  shadow: '0 1px 4px rgba(15, 23, 42, 0.12)',
  tones: {
    neutral: { tint: '#edf1f6', ink: '#3b4555' },
    brand: { tint: '#e6effc', ink: '#0b4f9e' },
    warning: { tint: '#fef3c7', ink: '#8a3c0b' },
    success: { tint: '#dcfce7', ink: '#14532d' },
    danger: { tint: '#fef1f1', ink: '#a11212' },
  } satisfies Record<Tone, unknown>,
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#0f151d',
  surface: '#1a222e',
  text: '#edf1f7',
  quiet: '#aab4c3',
  divider: '#2c3747',
  brand: '#8dbdff',
  onBrand: '#082445',
  header: '#0d3565',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 1px 4px rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { tint: '#2a3443', ink: '#d3dae5' },
    brand: { tint: '#16304f', ink: '#b3d3ff' },
    warning: { tint: '#3d2e0c', ink: '#fcd980' },
    success: { tint: '#12351f', ink: '#9be7b4' },
    danger: { tint: '#431a1c', ink: '#ffb4b0' },
  },
};

/** For what ends up printed, and so looks the same in the dark. */
export const paper = { white: '#ffffff', ink: '#1b2433' };
