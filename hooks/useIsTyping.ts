import { create } from 'zustand';

const useTypingField = create<string | null>(() => null);

/** One field can gain the focus before the last one reports losing it. */
export function reportTyping(field: string, typing: boolean): void {
  if (typing) useTypingField.setState(field);
  else if (useTypingField.getState() === field) useTypingField.setState(null);
}

export const useIsTyping = (): boolean => useTypingField((field) => field !== null);
