import { useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { flashFailure } from '../../hooks/feedback';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Runs an action once at a time, and shows its failure. */
export function useAction(action: () => unknown) {
  const running = useRef(false);
  const [slow, setSlow] = useState(false);
  async function run() {
    if (running.current) {
      return;
    }
    running.current = true;
    const timer = setTimeout(() => setSlow(true), 150);
    try {
      await action();
    } catch (error) {
      flashFailure(error);
    } finally {
      clearTimeout(timer);
      running.current = false;
      setSlow(false);
    }
  }
  return { run, slow };
}

/** All that can be tapped is built on this. */
export function Tappable({ style, onPress, disabled, ...props }: TappableProps) {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role="button"
      onPress={run}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
