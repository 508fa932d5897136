import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoColorEmoji_400Regular } from '@expo-google-fonts/noto-color-emoji/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { NotoSansKR_600SemiBold } from '@expo-google-fonts/noto-sans-kr/600SemiBold';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';
import type { FontSource } from '@/domain/ports';
import { absolute } from '@/services/workers/absolute';
import { facesOf, type Face } from './faces';

/** On the web each of these is an address; a file is read only when a label needs it. */
const FILES: Record<Face, unknown> = {
  latin: Inter_600SemiBold,
  arabic: NotoSansArabic_600SemiBold,
  hebrew: NotoSansHebrew_600SemiBold,
  thai: NotoSansThai_600SemiBold,
  devanagari: NotoSansDevanagari_600SemiBold,
  japanese: NotoSansJP_600SemiBold,
  korean: NotoSansKR_600SemiBold,
  chinese: NotoSansSC_600SemiBold,
  emoji: NotoColorEmoji_400Regular,
};

export const fonts: FontSource = {
  facesFor: async (text) => facesOf(text).map((face) => absolute(String(FILES[face]))),
};
