import { useTranslation } from 'react-i18next';
import type { ImportKind } from '@jobwren/domain/imports/imports';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useCsvImport } from './useCsvImport';

interface ImportWizardProps {
  kind: ImportKind;
  /** The API route that imports. */
  path: string;
  subtitle?: string;
}

function ImportWizard({ kind, path, subtitle }: ImportWizardProps) {
  const { t } = useTranslation();
  const csvImport = useCsvImport(path);
  const { upload, preview, confirmation } = csvImport;
  const step = { kind, csvImport, heading: { title: t(`imports.${kind}.title`), subtitle } };
  if (confirmation.isSuccess) {
    return <ResultStep {...step} result={confirmation.data} />;
  }
  if (preview.isSuccess) {
    return <PreviewStep {...step} preview={preview} />;
  }
  return upload.isSuccess ? <ColumnsStep {...step} upload={upload.data} /> : <FileStep {...step} />;
}

export function PriceImportScreen({ route }: ScreenProps<'PriceImport'>) {
  const { supplierId } = route.params;
  const supplier = useRecord('suppliers', supplierId);
  return (
    <ImportWizard
      kind="prices"
      path={`/suppliers/${supplierId}/price-list`}
      subtitle={supplier?.name}
    />
  );
}

export function ClientImportScreen() {
  return <ImportWizard kind="clients" path="/clients/import" />;
}
