export type Weight = 'regular' | 'medium' | 'semibold' | 'bold';

export const typeScale = {
  display: { fontSize: 30, lineHeight: 38, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 28, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  subtitle: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  control: { fontSize: 14, lineHeight: 20, weight: 'medium' },
  small: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;

export type TextVariant = keyof typeof typeScale;
