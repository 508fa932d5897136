import { loadSkia } from '@/render/skia';

beforeAll(() => loadSkia(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')));
