import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useMe } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { useGo } from '../../hooks/navigation';
import { ActionButton, Section, type PillProps } from '../common';
import { LineRow } from './LineRow';

type Line = Row<'lineItems'>;

const PAGE_SIZE = 40;

interface LinesSectionProps {
  parent: Pick<Line, 'parentType' | 'parentId'>;
  editable: boolean;
  pillOf?(line: Line): PillProps | false;
}

/** The lines of a job or an invoice. It is not virtualized, so it renders a page at a time. */
export function LinesSection({ parent, editable, pillOf }: LinesSectionProps) {
  const { t } = useTranslation();
  const [go, me] = [useGo(), useMe()];
  const lines = useLines(parent.parentId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const context = parent.parentType === 'job' ? 'onJob' : 'onDocument';
  const canEdit = (line: Line) => editable && (me.role !== 'field' || line.addedBy === me.id);
  return (
    <Section
      title={t(`documents.${context}.title`)}
      empty={t(`documents.${context}.empty`)}
      action={
        editable && {
          label: t(`documents.${context}.add`),
          icon: Plus,
          onPress: () => go.navigate('LineForm', parent),
        }
      }
    >
      {lines.slice(0, visibleCount).map(line => (
        <LineRow
          key={line.id}
          line={line}
          pill={pillOf?.(line)}
          onPress={
            canEdit(line) ? () => go.navigate('LineForm', { ...parent, id: line.id }) : undefined
          }
        />
      ))}
      {lines.length > visibleCount && (
        <ActionButton
          look="plain"
          label={t('documents.showMoreLines', { count: lines.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
