import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

export * from '@shopify/react-native-skia/lib/module/skia/types';

/** Set by `loadSkia`, which the page and each worker await before they draw. */
export let Skia: ReturnType<typeof JsiSkApi>;

export async function loadSkia(wasmUrl: string): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  Skia = JsiSkApi(globalThis.CanvasKit);
}
