import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, Blank, Page, Surface } from '../../components/common';
import { explain } from '../../hooks/feedback';
import { useSyncState } from '../../hooks/sync';
import { ProgressBar } from './ImportProgress';
import type { StepProps } from './StepHeader';

export function FileStep({ kind, heading, csvImport }: StepProps) {
  const { t } = useTranslation();
  const { online } = useSyncState();
  const { upload, uploadFraction, pickFile } = csvImport;
  const footer = upload.isPending ? (
    <ProgressBar label={t('imports.uploading')} fraction={uploadFraction} />
  ) : (
    <ActionButton icon={FolderOpen} label={t('imports.chooseFile')} onPress={pickFile} />
  );
  return (
    <Page {...heading} layout="form" footer={footer}>
      {!online && <Banner tone="warning" text={t('imports.offline')} />}
      {upload.isError && <Banner tone="danger" text={explain(upload.error)} />}
      <Surface>
        <Blank
          icon={FileSpreadsheet}
          title={t(`imports.${kind}.intro`)}
          hint={t(`imports.${kind}.introHint`)}
        />
      </Surface>
    </Page>
  );
}
