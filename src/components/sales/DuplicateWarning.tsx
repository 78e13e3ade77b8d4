import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Duplicate } from '../../hooks/duplicates';
import { useOpenRecord } from '../../hooks/openRecord';
import { radius, size, space, tones } from '../../theme';
import { ActionButton, Inline, ItemRow, Txt } from '../common';

const MAX_VISIBLE_DUPLICATES = 3;

interface DuplicateWarningProps {
  title: string;
  duplicates: Duplicate[];
  /** Adds a "Link" button to each matching client and account. */
  onLink?(duplicate: Duplicate): void;
}

/** Lists the records that have the same phone number or email. It never blocks saving. */
export function DuplicateWarning({ title, duplicates, onLink }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  if (duplicates.length === 0) {
    return null;
  }
  return (
    <View style={styles.warning}>
      <Inline role="status" aria-live="polite" style={styles.header}>
        <TriangleAlert size={size.icon} color={tones.warning.strong} />
        <Txt variant="label" color={tones.warning.strong} grow>
          {title}
        </Txt>
      </Inline>
      <View style={styles.rows}>
        {duplicates.slice(0, MAX_VISIBLE_DUPLICATES).map(duplicate => (
          <ItemRow
            key={duplicate.id}
            title={duplicate.title}
            meta={[t(`sales.recordKinds.${duplicate.kind}`), duplicate.contactName]}
            onPress={() => openRecord(duplicate.kind, duplicate.id)}
            trailing={
              onLink &&
              duplicate.kind !== 'leads' && (
                <ActionButton
                  look="tinted"
                  label={t('sales.duplicates.link')}
                  onPress={() => onLink(duplicate)}
                />
              )
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    borderWidth: 1,
    borderColor: tones.warning.tint,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  header: { padding: space.md, backgroundColor: tones.warning.tint },
  rows: { paddingHorizontal: space.md },
});
