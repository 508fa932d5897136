// The library's own JavaScript runs here, on events as its patched Swift and Kotlin send them.
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DragSource } from './DragSource';
import { DropZone } from './DropZone';
import { disk } from './testing/fileSystem';

jest.mock('expo-file-system', () => require('./testing/fileSystem'));
jest.mock('expo-crypto', () => require('node:crypto'));

const send = (name, nativeEvent = {}) => act(async () => screen.root.props[name]({ nativeEvent }));

async function mountZone(enabled = true) {
  const handlers = { onHover: jest.fn(), onDrop: jest.fn() };
  await render(<DropZone enabled={enabled} {...handlers} />);
  return handlers;
}

beforeEach(() => disk.clear());
afterEach(() => jest.restoreAllMocks());

test('an iOS drop passes on every file with its name, and puts the light out', async () => {
  const { onHover, onDrop } = await mountZone();
  await send('onEnter');
  await send('onDrop', {
    assets: [
      { type: 'image/heic', fileName: 'حذاء.HEIC', uri: 'file:///Caches/ImagePicker/1.HEIC' },
      { type: 'application/pdf', fileName: 'bill.pdf', uri: 'file:///Caches/ImagePicker/2.pdf' },
    ],
  });
  expect(onHover.mock.calls).toEqual([[true], [false]]);
  expect(onDrop).toHaveBeenCalledWith([
    { name: 'حذاء.HEIC', content: 'file:///Caches/ImagePicker/1.HEIC' },
    { name: 'bill.pdf', content: 'file:///Caches/ImagePicker/2.pdf' },
  ]);
});

test('an Android drop hands over a copy, never the original', async () => {
  const uri = 'content://media/external/images/media/42';
  disk.set(uri, 'pixels');
  const { onDrop } = await mountZone();
  await send('onDrop', { assets: [{ type: 'image/jpeg', fileName: '../shoe.jpg', uri }] });
  const [{ name, content }] = onDrop.mock.lastCall[0];
  expect(name).toBe('../shoe.jpg');
  expect(content).toMatch(/^file:\/\/\/cache\/Temporary\/[\da-f-]+$/);
  expect([disk.get(content), disk.get(uri)]).toEqual(['pixels', 'pixels']);
});

test.each([
  ['iOS', { type: 'unknown', fileName: 'gone.jpg' }],
  ['Android', { type: 'image/jpeg', fileName: 'gone.jpg', uri: 'content://cloud/7' }],
])('an item that %s cannot read keeps its name and leaves no file', async (_platform, asset) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { onDrop } = await mountZone();
  await send('onDrop', { assets: [asset] });
  expect(onDrop.mock.lastCall[0]).toMatchObject([{ name: 'gone.jpg' }]);
  expect(disk.size).toBe(0);
});

test('dragged text is no file', async () => {
  const { onDrop } = await mountZone();
  await send('onDrop', { assets: [{ type: 'text', text: 'red shoes' }] });
  expect(onDrop).not.toHaveBeenCalled();
});

test.each(['onExit', 'onDragEnd'])('%s puts the light out', async (name) => {
  const { onHover } = await mountZone();
  await send('onEnter');
  await send(name);
  expect(onHover.mock.calls).toEqual([[true], [false]]);
});

test('a disabled zone allows no type, and stays dark though Android reports the drag', async () => {
  const { onHover } = await mountZone(false);
  await send('onEnter');
  expect(screen.root.props.allowedMimeTypes).toEqual([]);
  expect(onHover).not.toHaveBeenCalledWith(true);
});

test.each([
  ['ios', 'file:///cache/shoe.jpg'],
  ['android', 'content://app.FileSystemFileProvider/cache/shoe.jpg'],
])('%s drags the file out as %s', async (platform, value) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await render(<DragSource uri="file:///cache/shoe.jpg" file={{ name: 'shoe.jpg' }} />);
  expect(screen.root.props.draggableSources).toEqual([{ type: 'file', value }]);
});
