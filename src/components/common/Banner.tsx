import { StyleSheet } from 'react-native';
import { radius, size, space, tones, type Tone } from '../../theme';
import type { Action } from './ActionButton';
import { Inline } from './Layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

export function Banner({
  text,
  tone = 'info',
  action,
}: {
  text: string;
  tone?: Tone;
  action?: Action;
}) {
  const { strong, tint } = tones[tone];
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="none"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Txt variant="label" color={strong} grow style={styles.text}>
        {text}
      </Txt>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Txt variant="strong" color={strong}>
            {action.label}
          </Txt>
        </Tappable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control },
  text: { padding: space.md },
  action: {
    maxWidth: '45%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
});
