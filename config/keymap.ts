import type { KeyStroke } from '@/domain/keys';

export interface KeyBinding {
  key: string;
  command?: true;
  /** `any` matches with and without Shift. */
  shift?: true | 'any';
}

export const COMMAND_GROUPS = ['general', 'tools', 'editing', 'selection', 'view'] as const;

interface Command {
  /** Tooltips show the first. */
  keys: readonly KeyBinding[];
  /** A Feather icon. */
  icon: string;
  group: (typeof COMMAND_GROUPS)[number];
  /** Runs again while its key is held. */
  repeats?: true;
  /** Works while a text field has the focus. */
  whileTyping?: true;
  /** The platform turns the key into its own event, so the app must leave it alone. */
  listedOnly?: true;
  /** Its icon points along the reading direction. */
  mirrored?: true;
}

const plain = (key: string): KeyBinding => ({ key });
const shifted = (key: string): KeyBinding => ({ key, shift: true });
const cmd = (key: string): KeyBinding => ({ key, command: true });
/** For arrows, and for symbols, which need Shift on some layouts. */
const anyShift = (key: string): KeyBinding => ({ key, shift: 'any' });
const zoomKeys = (key: string): KeyBinding[] => [
  anyShift(key),
  { ...anyShift(key), command: true },
];

const TABLE = {
  importPhoto: { keys: [cmd('o')], icon: 'plus', group: 'general' },
  paste: { keys: [cmd('v')], icon: 'clipboard', group: 'general', listedOnly: true },
  export: { keys: [cmd('e')], icon: 'share', group: 'general', whileTyping: true },
  confirm: { keys: [plain('Enter')], icon: 'check', group: 'general' },
  cancel: { keys: [anyShift('Escape')], icon: 'x', group: 'general', whileTyping: true },
  shortcuts: { keys: [anyShift('?')], icon: 'command', group: 'general' },

  toolSubject: { keys: [plain('1')], icon: 'scissors', group: 'tools' },
  toolFrame: { keys: [plain('2')], icon: 'crop', group: 'tools' },
  toolRotate: { keys: [plain('3')], icon: 'rotate-cw', group: 'tools' },
  toolWatermark: { keys: [plain('4')], icon: 'award', group: 'tools' },
  toolText: { keys: [plain('5')], icon: 'type', group: 'tools' },
  toolArrow: { keys: [plain('6')], icon: 'arrow-up-right', group: 'tools' },
  toolBlur: { keys: [plain('7')], icon: 'droplet', group: 'tools' },

  undo: {
    keys: [cmd('z')],
    icon: 'corner-up-left',
    group: 'editing',
    repeats: true,
    mirrored: true,
  },
  redo: {
    keys: [{ ...cmd('z'), shift: true }, cmd('y')],
    icon: 'corner-up-right',
    group: 'editing',
    repeats: true,
    mirrored: true,
  },
  rotateRight: { keys: [plain('r')], icon: 'rotate-cw', group: 'editing' },
  rotateLeft: { keys: [shifted('r')], icon: 'rotate-ccw', group: 'editing' },
  nextPreset: { keys: [plain('p')], icon: 'chevrons-right', group: 'editing', mirrored: true },
  previousPreset: { keys: [shifted('p')], icon: 'chevrons-left', group: 'editing', mirrored: true },
  brushSmaller: { keys: [anyShift('[')], icon: 'minus-circle', group: 'editing', repeats: true },
  brushLarger: { keys: [anyShift(']')], icon: 'plus-circle', group: 'editing', repeats: true },

  selectNext: { keys: [plain('n')], icon: 'mouse-pointer', group: 'selection' },
  moveLeft: {
    keys: [anyShift('ArrowLeft')],
    icon: 'arrow-left',
    group: 'selection',
    repeats: true,
  },
  moveRight: {
    keys: [anyShift('ArrowRight')],
    icon: 'arrow-right',
    group: 'selection',
    repeats: true,
  },
  moveUp: { keys: [anyShift('ArrowUp')], icon: 'arrow-up', group: 'selection', repeats: true },
  moveDown: {
    keys: [anyShift('ArrowDown')],
    icon: 'arrow-down',
    group: 'selection',
    repeats: true,
  },
  duplicate: { keys: [cmd('d')], icon: 'copy', group: 'selection' },
  delete: { keys: [plain('Delete'), plain('Backspace')], icon: 'trash-2', group: 'selection' },

  zoomIn: {
    keys: [...zoomKeys('+'), ...zoomKeys('=')],
    icon: 'zoom-in',
    group: 'view',
    repeats: true,
  },
  zoomOut: { keys: zoomKeys('-'), icon: 'zoom-out', group: 'view', repeats: true },
  zoomFit: { keys: [plain('0'), cmd('0')], icon: 'maximize', group: 'view' },
  compare: { keys: [plain('c')], icon: 'eye', group: 'view' },
  previousProject: {
    keys: [plain('PageUp'), cmd('ArrowLeft')],
    icon: 'chevron-left',
    group: 'view',
    mirrored: true,
  },
  nextProject: {
    keys: [plain('PageDown'), cmd('ArrowRight')],
    icon: 'chevron-right',
    group: 'view',
    mirrored: true,
  },
} as const satisfies Record<string, Command>;

export type CommandId = keyof typeof TABLE;

/** Drives keys, buttons, tooltips and the shortcut list. A command's label is `commands.<id>`. */
export const COMMANDS: Record<CommandId, Command & { icon: (typeof TABLE)[CommandId]['icon'] }> =
  TABLE;
export const COMMAND_IDS = Object.keys(TABLE) as CommandId[];

function matches({ key, command, shift }: KeyBinding, stroke: KeyStroke): boolean {
  // Many layouts type brackets with AltGr or Option.
  const altAllowed = key === '[' || key === ']';
  return (
    key === stroke.key &&
    Boolean(command) === stroke.command &&
    (shift === 'any' || Boolean(shift) === stroke.shift) &&
    (altAllowed || !stroke.alt)
  );
}

export const commandFor = (stroke: KeyStroke): CommandId | undefined =>
  COMMAND_IDS.find((id) => COMMANDS[id].keys.some((binding) => matches(binding, stroke)));
