import { create } from 'zustand';
import { COMMANDS, type CommandId, type KeyBinding } from '@/config/keymap';

const APPLE_COMMAND = '⌘';

const KEY_CAPS: Record<string, string> = {
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
  PageUp: 'Page Up',
  PageDown: 'Page Down',
  '-': '−',
};

export const useCommandKeyLabel = create<string>(() => 'Ctrl');

export const setCommandKeyLabel = (label: string): void => useCommandKeyLabel.setState(label);

export function bindingText({ key, command, shift }: KeyBinding, commandKey: string): string {
  const cap = KEY_CAPS[key] ?? (key.length === 1 ? key.toUpperCase() : key);
  const parts =
    commandKey === APPLE_COMMAND
      ? [shift === true && '⇧', command && commandKey]
      : [command && `${commandKey}+`, shift === true && 'Shift+'];
  return [...parts, cap].filter(Boolean).join('');
}

/** A command's main key, as in `⇧⌘Z` or `Ctrl+Shift+Z`. */
export const useShortcutText = (id: CommandId): string =>
  bindingText(COMMANDS[id].keys[0], useCommandKeyLabel());
