import type { Page } from '@playwright/test';

interface Fiber {
  stateNode: unknown;
  memoizedProps: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
}

interface Meters {
  renders: Map<Element, number>;
  writes: number;
}

type Metered = { meters: Meters };

/** Counts React's renders of each element, and the writes sent to SQLite. Call it before loading. */
export async function installMeters(page: Page) {
  await page.addInitScript(() => {
    const meters: Meters = { renders: new Map(), writes: 0 };
    const lastProps = new WeakMap<Element, unknown>();
    function visit(first: Fiber | null) {
      for (let fiber = first; fiber; fiber = fiber.sibling) {
        const node = fiber.stateNode;
        if (node instanceof Element && lastProps.get(node) !== fiber.memoizedProps) {
          lastProps.set(node, fiber.memoizedProps);
          meters.renders.set(node, (meters.renders.get(node) ?? 0) + 1);
        }
        visit(fiber.child);
      }
    }
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest: never[]) {
      if (/\b(INSERT|UPDATE|DELETE)\b/i.test(message?.data?.source ?? '')) meters.writes++;
      post.call(this, message, ...rest);
    };
    Object.assign(window, {
      meters,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_: number, root: { current: Fiber }) => visit(root.current),
      },
    });
  });

  return {
    reset: () =>
      page.evaluate(() => {
        const { meters } = window as unknown as Metered;
        meters.renders.clear();
        meters.writes = 0;
        performance.clearMarks('matte');
      }),

    /** The most renders of any one element, in the stage or a slider's row, and outside them. */
    read: () =>
      page.evaluate(() => {
        const { renders, writes } = (window as unknown as Metered).meters;
        const rows = [...document.querySelectorAll('[role="slider"]')].map(
          (slider) => slider.parentElement!.parentElement!,
        );
        const moving = [document.querySelector('[data-testid="stage"]')!, ...rows];
        const most = (inside: boolean) =>
          Math.max(
            0,
            ...[...renders]
              .filter(([node]) => moving.some((part) => part.contains(node)) === inside)
              .map(([, count]) => count),
          );
        const mattes = performance.getEntriesByName('matte').length;
        return { moving: most(true), still: most(false), mattes, writes };
      }),
  };
}
