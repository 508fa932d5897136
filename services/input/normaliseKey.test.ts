import { createKeyTracker } from './keyTracker';
import { normaliseKey } from './normaliseKey';

const raw = (code, character, held = '', phase = 'down') => ({
  phase,
  code,
  character,
  command: held.includes('command'),
  shift: held.includes('shift'),
  alt: false,
  repeat: false,
  typing: false,
});

const spell = ({ command, shift, key }) =>
  [command && 'command', shift && 'shift', key].filter(Boolean).join('+');

test.each([
  ['US', 'KeyZ', 'z', 'command', 'command+z'],
  ['US', 'KeyR', 'R', 'shift', 'shift+r'],
  ['US', 'KeyR', 'R', '', 'r'],
  ['US', 'Digit1', '!', 'shift', 'shift+!'],
  ['US', 'Slash', '?', 'shift', 'shift+?'],
  ['US', 'Space', ' ', '', ' '],
  ['US', 'Numpad3', '3', '', '3'],
  ['US', 'NumpadEnter', 'Enter', '', 'Enter'],
  ['US', 'ShiftRight', '', 'shift', 'shift+Shift'],
  ['US', 'ArrowLeft', 'UIKeyInputLeftArrow', '', 'ArrowLeft'],
  ['US', 'ArrowRight', 'ArrowRight', '', 'ArrowRight'],
  ['US', 'CapsLock', 'Escape', '', 'Escape'],
  ['AZERTY', 'KeyW', 'z', 'command', 'command+z'],
  ['AZERTY', 'KeyW', 'Z', 'command shift', 'command+shift+z'],
  ['AZERTY', 'KeyZ', 'w', 'command', 'command+w'],
  ['AZERTY', 'KeyM', '?', 'shift', 'shift+?'],
  ['AZERTY', 'Digit1', '1', 'shift', '1'],
  ...[...`&é"'(-è`].map((typed, at) => ['AZERTY', `Digit${at + 1}`, typed, '', `${at + 1}`]),
  ['AZERTY', 'Digit6', '-', 'command', 'command+-'],
  ['AZERTY', 'Digit0', 'à', 'command', 'command+0'],
  ['AZERTY', 'Digit5', '[', '', '['],
  ['AZERTY', 'BracketLeft', 'Dead', '', '['],
  ['Arabic', 'KeyZ', 'ئ', 'command', 'command+z'],
  ['Arabic', 'KeyZ', '~', 'command shift', 'command+shift+z'],
  ['Arabic', 'KeyR', 'ق', '', 'r'],
  ['Arabic', 'KeyR', '\u064C', 'shift', 'shift+r'],
  ['Arabic', 'KeyB', 'لا', '', 'b'],
  ['Arabic', 'Digit3', '٣', '', '3'],
  ['Arabic', 'Slash', '؟', 'shift', 'shift+?'],
  ['Arabic', 'BracketRight', 'د', '', ']'],
  ['Russian', 'KeyE', 'у', 'command', 'command+e'],
])('%s: %s typing "%s" with "%s" is %s', (_layout, code, character, held, expected) => {
  expect(spell(normaliseKey(raw(code, character, held)))).toBe(expected);
});

describe('held keys', () => {
  function track() {
    const seen = [];
    const keys = createKeyTracker(({ phase, key }) => seen.push(`${phase} ${key}`) > 0);
    return { keys, seen };
  }

  test('a key goes up as it went down, though Shift was let go first', () => {
    const { keys, seen } = track();
    keys.send(raw('Slash', '?', 'shift'));
    keys.send(raw('Slash', '/', '', 'up'));
    keys.releaseAll();
    expect(seen).toEqual(['down ?', 'up ?']);
  });

  test('letting go of Cmd releases the keys pressed under it', () => {
    const { keys, seen } = track();
    keys.send(raw('KeyC', 'c'));
    keys.send(raw('MetaLeft', 'Meta', 'command'));
    keys.send(raw('KeyZ', 'z', 'command'));
    keys.send(raw('MetaLeft', 'Meta', '', 'up'));
    expect(seen.slice(3)).toEqual(['up z', 'up Meta']);
  });
});
