import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

const RegisterSheetContext = createContext<RegisterSheet | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => {
    if (isOpen) return registerSheet?.();
  }, [isOpen, registerSheet]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
