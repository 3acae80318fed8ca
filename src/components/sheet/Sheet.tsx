import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useId, useState } from 'react';

import { useSheetRegistration } from './SheetHost';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { durationsMs } from '../../theme/tokens';

/**
 * A modal bottom sheet. Back, the scrim and a downward drag call `onClose`. The children mount when
 * it opens, and it keeps showing the last open content while it slides out.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  // The portal host renders all sheets as one array, so each needs a key to retain its state.
  const sheetKey = useId();
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  if (isOpen && visibleProps !== props) setVisibleProps(props);

  useSheetRegistration(isOpen);
  useBackInterceptor(isOpen, onClose);

  const isClosing = !isOpen && visibleProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    // The panel's double-tap guard outlasts the slide.
    const timeout = setTimeout(() => setVisibleProps(null), durationsMs.doubleTap);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  if (!visibleProps) return null;
  return (
    <Portal>
      <SheetPanel key={sheetKey} {...visibleProps} isOpen={isOpen} />
    </Portal>
  );
}
