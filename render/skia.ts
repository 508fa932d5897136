export * from '@shopify/react-native-skia';

/** Skia is linked into the phone app, so only the browser twin has anything to load. */
export async function loadSkia(_wasmUrl: string): Promise<void> {}
