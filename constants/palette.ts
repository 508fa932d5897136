export const palette = {
  /** For things without words: discs, rings, slider fills. */
  sage: '#758C71',
  /** For sage text, and for fills under white text. */
  sageDeep: '#5C6E58',
  sagePale: '#A2B59F',
  sageTint: '#F4F6F4',
  sageTintStrong: '#E9EDE8',
  page: '#F7F7F7',
  surface: '#FFFFFF',
  chip: '#EAEAEA',
  divider: '#EAEAEA',
  track: '#DCDCDC',
  fieldEdge: '#8A8D8B',
  text: '#3C403D',
  quiet: '#696969',
  onFill: '#FFFFFF',
  /** Readable on `surface` and `page` only. */
  danger: '#D42C3F',
  dangerTint: '#FDF3F4',
  success: '#008A27',
  caution: '#FFC107',
  cautionTint: '#FFF8E1',
  cream: '#FCF9F1',
  peach: '#E8A87C',
  scrim: 'rgba(0, 0, 0, 0.45)',
  pill: 'rgba(0, 0, 0, 0.7)',
} as const;
