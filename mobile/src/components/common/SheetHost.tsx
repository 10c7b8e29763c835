import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

/** Hides the host's children from screen readers while the caller is mounted. */
export function useHiddenBackground(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

/** Draws each open `Sheet` above `children`. TalkBack has no modal views, so `children` must be hidden from it. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          aria-hidden={sheetCount > 0}
          // A flattened view would move its native children whenever `aria-hidden` changes.
          collapsable={false}
          style={styles.background}
        >
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
