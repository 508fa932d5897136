/** A hardware key going down or up, the same on every platform. */
export interface KeyStroke {
  phase: 'down' | 'up';
  /**
   * A lower-case Latin letter, a digit, a symbol such as `?`, `+` or `[`, or a name as browsers
   * spell it: `Escape`, `Enter`, `Tab`, `Delete`, `Backspace`, `ArrowLeft`, `PageUp`, `Shift`, ` `.
   */
  key: string;
  /** Cmd on Apple devices, Ctrl elsewhere. */
  command: boolean;
  shift: boolean;
  alt: boolean;
  repeat: boolean;
  /** A text field has the focus. */
  typing: boolean;
}
