import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Aspect } from '@/domain/project';
import { useApp } from './AppContext';
import { presetTitle } from './presetNames';

/** What sets a project's or a profile's canvas size: its preset, its ratio, or the photo. */
export function useSizeName(presetId: string | null, aspect: Aspect): string {
  const { t } = useTranslation();
  const preset = useStore(useApp().catalog.store, ({ presets }) =>
    presets.find(({ id }) => id === presetId),
  );
  if (preset) return presetTitle(preset, t);
  return aspect === 'free' ? t('library.originalSize') : aspect;
}
