import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Section, TickRow, type Option } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';

interface SelectionSectionProps {
  title: string;
  options: Option[];
  /** The values of the options that are not ticked. */
  excluded: string[];
  onChange(excluded: string[]): void;
}

export function SelectionSection({ title, options, excluded, onChange }: SelectionSectionProps) {
  const { t } = useTranslation();
  const { visibleRows, showMoreButton } = usePagedRows(options, 50);
  if (options.length === 0) {
    return null;
  }
  const selectAll = { label: t('kits.save.selectAll'), onPress: () => onChange([]) };
  const selectNone = {
    label: t('kits.save.selectNone'),
    onPress: () => onChange(options.map(option => option.value)),
  };
  return (
    <Section title={title} action={excluded.length > 0 ? selectAll : selectNone}>
      {visibleRows.map(({ value, label, detail }) => (
        <TickRow
          key={value}
          title={label}
          meta={[detail]}
          ticked={!excluded.includes(value)}
          onChange={() => onChange(xor(excluded, [value]))}
        />
      ))}
      {showMoreButton}
    </Section>
  );
}
