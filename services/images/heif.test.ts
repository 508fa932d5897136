import sharp from 'sharp';
import { incomingFile } from '@/services/testing';
import { noise } from '@/services/testing/pictures';
import { blobContent } from './blobContent';
import { isCutOff } from './cutOff';
import { isDisplayP3 } from './heifColour';

// sharp cannot write HEVC, but its AVIF has the same container.
const heif = (profile: string) => noise(64, 64).withIccProfile(profile).avif().toBuffer();

test.each([
  ['p3', true],
  ['srgb', false],
])('a %s profile is Display P3: %s', async (profile, wanted) => {
  const bytes = await heif(profile);
  expect(await sharp(bytes).metadata()).toMatchObject({ hasProfile: true });
  expect(isDisplayP3(bytes)).toBe(wanted);
});

test.each([
  ['colrnclx\0\x0c\0\x0d', true],
  ['colrnclx\0\x01\0\x0d', false],
  ['no colour box', false],
])('%j is Display P3: %s', (box, wanted) => {
  expect(isDisplayP3(Buffer.from(box, 'latin1'))).toBe(wanted);
});

test('a file is cut off when its last byte is missing, but not when more follows', async () => {
  const bytes = await heif('srgb');
  const cutOff = (file: Buffer) => isCutOff(blobContent.open(incomingFile(file).content), 'heic');
  expect(await cutOff(bytes)).toBe(false);
  expect(await cutOff(Buffer.concat([bytes, Buffer.alloc(99, 0xff)]))).toBe(false);
  expect(await cutOff(bytes.subarray(0, -1))).toBe(true);
});
