export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, xxxl: 64 } as const;

export const radii = { badge: 6, control: 8, card: 12, sheet: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Values for the `boxShadow` style. */
export const shadows = {
  segment: '0 1px 2px rgba(0, 0, 0, 0.1)',
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.1)',
  header: '0 2px 5px rgba(0, 0, 0, 0.08)',
  toolBar: '0 -2px 4px rgba(0, 0, 0, 0.05)',
  action: '0 8px 16px rgba(117, 140, 113, 0.3)',
  toast: '0 4px 8px rgba(0, 0, 0, 0.15)',
  dialog: '0 4px 24px rgba(0, 0, 0, 0.22)',
  sheet: '0 -5px 10px rgba(0, 0, 0, 0.1)',
} as const;
