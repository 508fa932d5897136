// Metro turns an imported asset into a reference that expo-asset resolves.
declare module '*.tflite' {
  const asset: number;
  export default asset;
}
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

// Skia's drawing API without its React parts, which a worker cannot load.
declare module '@shopify/react-native-skia/lib/module/skia/web' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}
declare module '@shopify/react-native-skia/lib/module/skia/types' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/types';
}
declare module '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb' {
  export * from '@shopify/react-native-skia/lib/typescript/src/web/LoadSkiaWeb';
}

declare module 'react-dom/client' {
  export function createRoot(container: Element): { render(node: import('react').ReactNode): void };
}
