import { PortalHost, PortalProvider } from '@gorhom/portal';
import { noop } from 'es-toolkit';
import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

export const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/**
 * Draws the sheets of its descendants above `children`. Sheets stay in the view tree, unlike native
 * modals, so the lock screen covers them.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </View>
        <View style={styles.sheets}>
          <PortalHost name="root" />
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  sheets: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
