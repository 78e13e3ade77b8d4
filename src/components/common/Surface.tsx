import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, size, space } from '../../theme';
import { ActionButton, type Action } from './ActionButton';
import { Inline, Stack, useIsNarrow } from './Layout';
import { Txt } from './Txt';

export const cardStyle = {
  backgroundColor: colors.surface,
  borderRadius: radius.card,
  borderWidth: 1,
  borderColor: colors.border,
  paddingHorizontal: space.lg,
  ...shadows.card,
} as const;

interface SurfaceProps {
  title?: string;
  action?: Action | false;
  children?: ReactNode;
}

function Heading({ title, action }: SurfaceProps) {
  return (
    <Inline wrap={useIsNarrow()} gap="none" style={styles.heading}>
      <Txt variant="section" role="heading" style={styles.title}>
        {title}
      </Txt>
      {action && <ActionButton look="plain" style={styles.action} {...action} />}
    </Inline>
  );
}

/** A white card of any content. */
export function Surface({ title, action, children }: SurfaceProps) {
  return (
    <View style={[cardStyle, styles.padded, !!title && styles.titled]}>
      {!!title && <Heading title={title} action={action} />}
      <Stack>{children}</Stack>
    </View>
  );
}

/** A white card of rows, with a line between them. `empty` shows where there are none. */
export function Section({ title, action, empty, children }: SurfaceProps & { empty?: string }) {
  const rows = Children.map(
    children,
    (row, index) => row && <View style={(index > 0 || !!title) && styles.divided}>{row}</View>,
  );
  return (
    <View style={[cardStyle, !!title && styles.titled]}>
      {!!title && <Heading title={title} action={action} />}
      {rows?.length ? (
        rows
      ) : (
        <Txt color={colors.quiet} style={[styles.empty, !title && styles.padded]}>
          {empty}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingTop: space.lg, paddingBottom: space.lg },
  titled: { paddingTop: space.xs },
  heading: { minHeight: size.touch },
  title: { flexGrow: 1, paddingVertical: space.sm, paddingRight: space.sm },
  action: { paddingHorizontal: 0, minWidth: size.touch, justifyContent: 'flex-end' },
  divided: { borderTopWidth: 1, borderTopColor: colors.sunken },
  empty: { paddingBottom: space.lg },
});
