import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import type { ImportKind } from '@jobwren/domain/imports/imports';
import { Glyph, ItemRow, RoundButton, Section } from '../../components/common';
import type { CsvImport } from './useCsvImport';

export interface StepProps {
  kind: ImportKind;
  heading: { title: string; subtitle?: string };
  csvImport: CsvImport;
}

export function StepHeader({
  step,
  csvImport,
}: {
  step: 'columns' | 'preview';
  csvImport: CsvImport;
}) {
  const { t } = useTranslation();
  const { upload, preview, confirmation, pickFile } = csvImport;
  const isBusy = preview.isPending || confirmation.isPending;
  return (
    <Section>
      <ItemRow
        leading={<Glyph icon={FileSpreadsheet} />}
        title={t(`imports.steps.${step}`)}
        meta={[upload.variables?.name]}
        trailing={
          !isBusy && (
            <RoundButton label={t('imports.otherFile')} icon={FolderOpen} onPress={pickFile} />
          )
        }
      />
    </Section>
  );
}
