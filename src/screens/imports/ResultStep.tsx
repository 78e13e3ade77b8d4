import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '@jobwren/domain/imports/imports';
import { ActionButton, Blank, Page, Surface } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { SkippedRows } from './SkippedRows';
import type { StepProps } from './StepHeader';

export function ResultStep({ kind, heading, result }: StepProps & { result: ImportResult }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { number } = useFormats();
  const count = result.imported;
  return (
    <Page
      {...heading}
      layout="form"
      footer={<ActionButton label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Surface>
        <Blank
          icon={CircleCheck}
          title={t(`imports.${kind}.done`, { count, total: number(count) })}
          hint={t(`imports.${kind}.doneHint`)}
        />
      </Surface>
      <SkippedRows result={result} />
    </Page>
  );
}
