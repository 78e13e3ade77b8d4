import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Inline, Stack } from './Layout';
import { Txt } from './Txt';

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | false | null | undefined;
  strong?: boolean;
}

export function Facts({ facts }: { facts: Fact[] }) {
  return (
    <Stack gap="sm">
      {facts
        .filter(fact => fact.value)
        .map(({ label, value, strong }) => (
          <Inline
            key={label}
            gap="lg"
            top
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
          >
            <Txt variant={strong ? 'section' : 'body'} style={styles.label}>
              {label}
            </Txt>
            <Txt
              variant={strong ? 'section' : 'body'}
              color={colors.text}
              figures
              grow
              style={styles.value}
            >
              {value}
            </Txt>
          </Inline>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '60%' }, value: { textAlign: 'right' } });
