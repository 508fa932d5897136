import { createStore } from 'zustand/vanilla';
import type { Services } from '@/domain/ports';
import { applyLanguage } from '@/i18n';
import { launchApp, type App } from '@/stores/app';

/** Leaves the first moments to Home's thumbnails. */
const SWEEP_DELAY_MS = 3000;

interface LaunchState {
  app: App | null;
  /** Why the last attempt failed. */
  failure: { error: unknown } | null;
  launching: boolean;
}

export type Launcher = ReturnType<typeof createLauncher>;

export function createLauncher(openServices: () => Promise<Services>) {
  const store = createStore<LaunchState>(() => ({ app: null, failure: null, launching: false }));
  let services: Services | undefined;

  async function start(): Promise<App> {
    services ??= await openServices();
    const app = await launchApp(services);
    await applyLanguage(app.settings.store.getState().language);
    app.settings.store.subscribe(({ language }, previous) => {
      if (language !== previous.language) void applyLanguage(language);
    });
    setTimeout(() => app.sweep().catch(console.error), SWEEP_DELAY_MS);
    return app;
  }

  return {
    store,

    async launch(): Promise<void> {
      if (store.getState().launching) return;
      store.setState({ launching: true });
      try {
        store.setState({ app: await start(), failure: null, launching: false });
      } catch (error) {
        console.error(error);
        await applyLanguage(services ? (await services.settings.load()).language : 'system');
        store.setState({ failure: { error }, launching: false });
      }
    },
  };
}
