export function useRevealFocused() {
  return {
    onLayout() {
      const focused = document.activeElement;
      if (focused?.matches('input, textarea'))
        focused.parentElement?.scrollIntoView({ block: 'nearest' });
    },
  };
}
