import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

export * from '@shopify/react-native-skia/lib/module/skia/types';

/** Set by `loadSkia`, which the page and each worker await before they draw. */
export let Skia: ReturnType<typeof JsiSkApi>;

/**
 * A surface like the phones': premultiplied, shared with its snapshots, and null without memory.
 * The library's own is none of these, which darkens soft edges and copies every image.
 */
function makeSurface(width: number, height: number) {
  const kit = globalThis.CanvasKit;
  const seed = kit.MakeSurface(1, 1);
  try {
    const surface = seed?.makeSurface({
      width,
      height,
      colorType: kit.ColorType.RGBA_8888,
      alphaType: kit.AlphaType.Premul,
      colorSpace: kit.ColorSpace.SRGB,
    });
    return surface ? new JsiSkSurface(kit, surface) : null;
  } catch {
    // CanvasKit trips over its own null.
    return null;
  } finally {
    seed?.dispose();
  }
}

export async function loadSkia(wasmUrl: string): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  Skia = JsiSkApi(globalThis.CanvasKit);
  Skia.Surface.Make = makeSurface;
}
