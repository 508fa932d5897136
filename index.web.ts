import { registerApp } from '@/app/registerApp';
import { Failure } from '@/domain/failure';
import { loadSkia } from '@/render/skia';
import { openServices } from '@/services';

/** Without WebGL, Skia's canvas would blank the page. */
function requireWebGl(): void {
  const context = document.createElement('canvas').getContext('webgl2');
  if (!context) throw new Failure('noGraphics');
  context.getExtension('WEBGL_lose_context')?.loseContext();
}

const launcher = registerApp(async () => {
  requireWebGl();
  const [services] = await Promise.all([openServices(), loadSkia('/canvaskit.wasm')]);
  return services;
});

if (new URLSearchParams(window.location.search).has('measure')) {
  void import('@/app/automation.web').then((module) => module.exposeWhenLaunched(launcher));
}
