import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { addByteOrderMark, formatCsv } from '@jobwren/domain/core/csv';
import type { ImportResult } from '@jobwren/domain/imports/imports';
import { ItemRow, Section, Txt } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useDevice } from '../../hooks/contexts';

const MAX_VISIBLE_ERRORS = 20;

export function SkippedRows({ result: { errors, errorCount } }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { number } = useFormats();

  function shareErrors() {
    const header = [t('imports.errorFile.row'), t('imports.errorFile.reason')];
    const csv = formatCsv([header, ...errors.map(({ row, reason }) => [row, reason])]);
    return sharing.share({
      fileName: t('imports.errorFile.name'),
      mime: 'text/csv',
      text: addByteOrderMark(csv),
    });
  }

  if (errorCount === 0) {
    return null;
  }
  return (
    <>
      <Section
        title={t('imports.skippedRows', { count: errorCount, total: number(errorCount) })}
        action={{ label: t('imports.shareRows'), icon: Share, onPress: shareErrors }}
      >
        {errors.slice(0, MAX_VISIBLE_ERRORS).map(({ row, reason }) => (
          <ItemRow key={row} title={t('imports.row', { row })} meta={[reason]} />
        ))}
      </Section>
      {errorCount > MAX_VISIBLE_ERRORS && (
        <Txt variant="meta" center>
          {t('imports.moreRows')}
        </Txt>
      )}
    </>
  );
}
