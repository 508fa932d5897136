import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { Failure } from '@/domain/failure';
import type { FontSource } from '@/domain/ports';

/** The phone's own fonts supply whatever Inter lacks. */
export const fonts: FontSource = {
  async facesFor() {
    const { localUri } = await Asset.fromModule(Inter_600SemiBold).downloadAsync();
    if (!localUri) throw new Failure('missingFile');
    return [localUri];
  },
};
