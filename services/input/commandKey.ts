import { isApple } from './isApple';

export const commandKeyLabel: '⌘' | 'Ctrl' = isApple ? '⌘' : 'Ctrl';

export const holdsCommandKey = (event: { metaKey?: boolean; ctrlKey?: boolean }): boolean =>
  Boolean(isApple ? event.metaKey : event.ctrlKey);
