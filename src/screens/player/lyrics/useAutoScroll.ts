import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Automatic scrolling resumes this long after the user's last scroll. */
const RESUME_DELAY_MS = 3000;
/** Scroll events within this time of an automatic scroll are attributed to it. */
const AUTO_SCROLL_DURATION_MS = 1000;

interface AutoScroll<Item> {
  listProps: {
    ref: Ref<FlashListRef<Item>>;
    onLoad(): void;
    onScroll(): void;
    onScrollBeginDrag(): void;
    onScrollEndDrag(): void;
  };
  resumeAutoScroll(): void;
}

/** Keeps `item` centered in a list, except while the user scrolls it. */
export function useAutoScroll<Item>(item: Item | undefined): AutoScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [isSuspended, setIsSuspended] = useState(false);
  const autoScrolledAt = useRef<number | null>(null);
  const resumeTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isEnabled = isLoaded && !isDragging && !isSuspended;

  useEffect(() => {
    if (!isEnabled || item === undefined) return;
    const animated = autoScrolledAt.current !== null && !isMotionReduced;
    autoScrolledAt.current = Date.now();
    listRef.current?.scrollToItem({ item, viewPosition: 0.5, animated });
  }, [isEnabled, isMotionReduced, item]);

  useEffect(() => () => clearTimeout(resumeTimeout.current), []);

  const resumeAutoScroll = useCallback(() => setIsSuspended(false), []);

  function suspendAutoScroll(): void {
    setIsSuspended(true);
    clearTimeout(resumeTimeout.current);
    resumeTimeout.current = setTimeout(resumeAutoScroll, RESUME_DELAY_MS);
  }

  return {
    resumeAutoScroll,
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      // A fling, a screen reader and a mouse wheel scroll without drag events.
      onScroll() {
        const elapsedMs = Date.now() - (autoScrolledAt.current ?? Date.now());
        if (isSuspended || elapsedMs > AUTO_SCROLL_DURATION_MS) suspendAutoScroll();
      },
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag() {
        setIsDragging(false);
        suspendAutoScroll();
      },
    },
  };
}
