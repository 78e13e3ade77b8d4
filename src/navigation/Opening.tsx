import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { WrenMark } from '../components/brand/WrenMark';
import { colors } from '../theme';

/** Shows the launch screen until something has been read from storage. It opens that thing once. */
export function Opening<T>({
  open,
  children,
}: {
  open(): Promise<T>;
  children(opened: T): ReactNode;
}) {
  const { showBoundary } = useErrorBoundary();
  const [openOnce] = useState(() => open);
  const [opened, setOpened] = useState<T>();
  useEffect(() => {
    openOnce().then(setOpened, showBoundary);
  }, [openOnce, showBoundary]);
  return opened ? (
    children(opened)
  ) : (
    <View style={styles.launch}>
      <WrenMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
});
