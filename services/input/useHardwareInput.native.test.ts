// The library's own JavaScript runs here, on events as its Swift and Kotlin send them.
import { act, renderHook } from '@testing-library/react-native';
import { getImageAsync } from 'expo-clipboard';
import nativeKeys from 'expo-key-event/build/ExpoKeyEventModule';
import { AppState, DevSettings } from 'react-native';
import { disk } from './testing/fileSystem';
import { useHardwareInput } from './useHardwareInput';

let mockPlatform;

jest.mock('expo-file-system', () => require('./testing/fileSystem'));
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { reload: jest.fn() },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-clipboard', () => ({ getImageAsync: jest.fn() }));
jest.mock('./isApple', () => ({
  __esModule: true,
  get isApple() {
    return mockPlatform === 'ios';
  },
}));
jest.mock('expo-key-event/build/utils/unifyKeyCode', () => ({
  unifyKeyCode: (code) =>
    require(`expo-key-event/build/constants/KeyCodeMapping.${mockPlatform}`).KeyCodeMapping[code],
}));
jest.mock('expo-key-event/build/ExpoKeyEventModule', () => {
  const module = new globalThis.expo.EventEmitter();
  module.startListening = () => (module.listening = true);
  module.stopListening = () => (module.listening = false);
  return { __esModule: true, default: module };
});

const NO_MODIFIERS = {
  shiftKey: false,
  ctrlKey: false,
  altKey: false,
  metaKey: false,
  repeat: false,
};
const CMD_V = { key: '25', character: 'v', metaKey: true };

const emit = (name, eventType) => (event) =>
  act(async () => nativeKeys.emit(name, { ...NO_MODIFIERS, eventType, ...event }));
const press = emit('onKeyPress', 'press');
const release = emit('onKeyRelease', 'release');

async function mount(platform) {
  mockPlatform = platform;
  const onKey = jest.fn(() => false);
  const onPaste = jest.fn();
  const { rerender } = await renderHook((typing) => useHardwareInput({ onKey, onPaste, typing }), {
    initialProps: false,
  });
  const strokes = () => onKey.mock.calls.map(([{ phase, key }]) => `${phase} ${key}`);
  return { onKey, onPaste, strokes, setTyping: rerender };
}

test.each([
  ['ios', { key: '29', character: 'z', metaKey: true }, { key: 'z', command: true }],
  ['ios', { key: '29', character: '\u001a', ctrlKey: true }, { key: 'z', command: false }],
  ['ios', { key: '26', character: 'z', metaKey: true }, { key: 'z', command: true }],
  ['ios', { key: '21', character: 'ق' }, { key: 'r' }],
  ['ios', { key: '31', character: 'é' }, { key: '2', shift: false }],
  ['ios', { key: '80', character: 'UIKeyInputLeftArrow' }, { key: 'ArrowLeft' }],
  ['ios', { key: '41', character: 'UIKeyInputEscape' }, { key: 'Escape' }],
  ['ios', { key: '40', character: '\r' }, { key: 'Enter' }],
  ['ios', { key: '225', character: null, shiftKey: true }, { key: 'Shift', shift: true }],
  ['android', { key: '54', character: '', ctrlKey: true }, { key: 'z', command: true }],
  ['android', { key: '54', character: '', metaKey: true }, { key: 'z', command: false }],
  ['android', { key: '69', character: '', ctrlKey: true }, { key: '-', command: true }],
  ['android', { key: '76', character: '؟', shiftKey: true }, { key: '?' }],
  ['android', { key: '22', character: '', repeat: true }, { key: 'ArrowRight', repeat: true }],
  ['android', { key: '67', character: '' }, { key: 'Backspace' }],
])('%s sends %j', async (platform, event, stroke) => {
  const { onKey } = await mount(platform);
  await press(event);
  await release(event);
  expect(onKey.mock.calls).toMatchObject([
    [{ ...stroke, phase: 'down', typing: false }],
    [{ ...stroke, phase: 'up' }],
  ]);
});

test('R does not reload a development build', async () => {
  const { strokes } = await mount('ios');
  await press({ key: '21', character: 'r' });
  expect(strokes()).toEqual(['down r']);
  expect(DevSettings.reload).not.toHaveBeenCalled();
});

test('a text field takes the keys, releases those held, and gives them back', async () => {
  const { strokes, setTyping } = await mount('ios');
  await press({ key: '6', character: 'c' });
  await setTyping(true);
  expect(nativeKeys.listening).toBe(false);
  await press({ key: '21', character: 'r' });
  await setTyping(false);
  expect(nativeKeys.listening).toBe(true);
  await press({ key: '30', character: '1' });
  expect(strokes()).toEqual(['down c', 'up c', 'down 1']);
});

test('leaving the app releases held keys, and coming back listens again', async () => {
  const { strokes } = await mount('android');
  const [, changeState] = AppState.addEventListener.mock.lastCall;
  await press({ key: '31', character: 'c' });
  await act(async () => changeState('background'));
  expect(strokes()).toEqual(['down c', 'up c']);
  await act(async () => changeState('active'));
  expect(nativeKeys.listening).toBe(true);
});

describe('paste', () => {
  test('writes the image to a temporary file, once however long the keys are held', async () => {
    getImageAsync.mockResolvedValue({ data: `data:image/png;base64,${btoa('pixels')}\n` });
    const { onPaste } = await mount('ios');
    await press(CMD_V);
    await press({ ...CMD_V, repeat: true });
    await release(CMD_V);
    expect(onPaste).toHaveBeenCalledTimes(1);
    expect(onPaste.mock.lastCall[0].map(({ content }) => disk.get(content))).toEqual(['pixels']);
  });

  test.each([
    ['holds no image', () => Promise.resolve(null)],
    ['cannot be read', () => Promise.reject(new Error('No permission'))],
  ])('gives no files when the clipboard %s', async (_case, read) => {
    getImageAsync.mockImplementation(read);
    const { onPaste } = await mount('android');
    await press({ key: '50', character: '', ctrlKey: true });
    expect(onPaste.mock.calls).toEqual([[[]]]);
  });

  test('leaves the clipboard alone when the app used the key', async () => {
    getImageAsync.mockClear();
    const { onKey } = await mount('ios');
    onKey.mockReturnValue(true);
    await press(CMD_V);
    expect(getImageAsync).not.toHaveBeenCalled();
  });
});
