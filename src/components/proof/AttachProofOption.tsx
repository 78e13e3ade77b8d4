import { useTranslation } from 'react-i18next';
import { ActionButton, Section, TickRow } from '../common';
import { useOpenProof } from './useOpenProof';

interface AttachProofOptionProps {
  jobId: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The choice to email a job's proof of work with its invoice. */
export function AttachProofOption({ jobId, value, onChange }: AttachProofOptionProps) {
  const { t } = useTranslation();
  const openProof = useOpenProof(jobId);
  return (
    <Section>
      <TickRow
        title={t('proof.attach')}
        meta={[t('proof.attachHint')]}
        ticked={value}
        onChange={onChange}
      />
      {value && <ActionButton look="plain" label={t('proof.preview')} onPress={openProof} />}
    </Section>
  );
}
