import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FileStore, FontSource, Renderer } from '@/domain/ports';
import { facesOf, type Face } from '@/services/fonts/faces';
import { inThisThread } from '@/render/offload';
import { createPress } from '../press';
import { queuedRenderer } from '../queue';

const PACKAGES = join(__dirname, '../../../node_modules/@expo-google-fonts');

const FILES: Record<Face, string> = {
  latin: 'inter/600SemiBold/Inter_600SemiBold',
  arabic: 'noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold',
  hebrew: 'noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold',
  thai: 'noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold',
  devanagari: 'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold',
  japanese: 'noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold',
  korean: 'noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold',
  chinese: 'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold',
  emoji: 'noto-color-emoji/400Regular/NotoColorEmoji_400Regular',
};

const addresses: Partial<Record<Face, string>> = {};

/** Skia's browser build fetches a font, and Node fetches no file, so each becomes a blob. */
function addressOf(face: Face): string {
  const read = () => new Uint8Array(readFileSync(join(PACKAGES, `${FILES[face]}.ttf`)));
  return (addresses[face] ??= URL.createObjectURL(new Blob([read()])));
}

export const nodeFonts: FontSource = { facesFor: async (text) => facesOf(text).map(addressOf) };

/** The app's renderer, in this process. Skia must be loaded. */
export function createNodeRenderer(files: Pick<FileStore, 'read'>): Renderer {
  const press = createPress(files, nodeFonts, inThisThread);
  return queuedRenderer((job) => job(press));
}
