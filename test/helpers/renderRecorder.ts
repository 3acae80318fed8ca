/** The fields of a React fiber that React DevTools also reads to detect a render. */
interface Fiber {
  type: { name?: string; displayName?: string; render?: { name: string } } | null;
  flags: number;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

interface RenderCounts {
  /** Renders by component name. */
  all: Record<string, number>;
  /** The renders that no ancestor's render accompanied. */
  topmost: Record<string, number>;
}

const PERFORMED_WORK_FLAG = 1;

let activeCounts: RenderCounts | null = null;

function countSubtreeRenders(fiber: Fiber, counts: RenderCounts, hasRenderedAncestor: boolean) {
  const hasRendered = (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
  if (hasRendered) {
    const name = fiber.type?.displayName ?? fiber.type?.name ?? fiber.type?.render?.name ?? '';
    counts.all[name] = (counts.all[name] ?? 0) + 1;
    if (!hasRenderedAncestor) counts.topmost[name] = (counts.topmost[name] ?? 0) + 1;
  }
  // A subtree that React skipped is shared with the previous tree and has stale flags.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) {
    countSubtreeRenders(child, counts, hasRenderedAncestor || hasRendered);
  }
}

// The renderer reports its commits to the React DevTools hook that exists when it is loaded.
Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
      if (activeCounts) countSubtreeRenders(root.current, activeCounts, false);
    },
  },
});

/** Counts the renders of every mounted component while `action` runs. */
export async function countRenders(action: () => Promise<void>): Promise<RenderCounts> {
  const counts = { all: {}, topmost: {} };
  activeCounts = counts;
  await action();
  activeCounts = null;
  return counts;
}
