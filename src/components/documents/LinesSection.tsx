import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useLines } from '../../hooks/documents';
import { useGo } from '../../hooks/navigation';
import { Section } from '../common';
import { usePagedRows } from '../common/usePagedRows';
import { LineRow } from './LineRow';

type Line = Row<'lineItems'>;

const PAGE_SIZE = 40;

interface LinesSectionProps {
  parent: Pick<Line, 'parentType' | 'parentId'>;
  editable: boolean;
}

/** A card of a document's lines. It is not virtualized, so it renders a page at a time. */
export function LinesSection({ parent, editable }: LinesSectionProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { visibleRows, showMoreButton } = usePagedRows(useLines(parent.parentId), PAGE_SIZE);
  const canEdit = (line: Line) => editable && line.quotePart !== 'deduction';
  return (
    <Section
      title={t('documents.lines')}
      empty={t('documents.noLines')}
      action={
        editable && {
          label: t('documents.addLine'),
          icon: Plus,
          onPress: () => go.navigate('LineForm', parent),
        }
      }
    >
      {visibleRows.map(line => (
        <LineRow
          key={line.id}
          line={line}
          onPress={
            canEdit(line) ? () => go.navigate('LineForm', { ...parent, id: line.id }) : undefined
          }
        />
      ))}
      {showMoreButton}
    </Section>
  );
}
