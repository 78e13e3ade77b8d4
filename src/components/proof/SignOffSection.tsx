import { sortBy } from 'es-toolkit';
import FileCheck from 'lucide-react-native/icons/file-check';
import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIGNATURE_BOX } from '@jobwren/domain/proof/records';
import { deleteSignature } from '@jobwren/domain/proof/signatures';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats, useMe } from '../../hooks/business';
import { usePerform, useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { colors, radius } from '../../theme';
import { ActionButton, ItemRow, RoundButton, Surface, Txt, useConfirmDeletion } from '../common';
import { SignatureDrawing } from './SignatureDrawing';
import { useOpenProof } from './useOpenProof';

const PREVIEW_WIDTH = 96;

function SignatureRow({ signature }: { signature: Row<'signatures'> }) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const perform = usePerform();
  const { dayAndTime } = useFormats();
  const user = useMe();
  const { id, name, strokes, createdAt, userId } = signature;
  const canDelete = user.role !== 'field' || userId === user.id;
  const deleteLabel = t('proof.deleteSignature', { name });

  async function deleteIfConfirmed() {
    if (await confirmDeletion(deleteLabel)) {
      await perform(deleteSignature, { id });
    }
  }

  return (
    <ItemRow
      title={name}
      meta={[dayAndTime(createdAt)]}
      leading={
        <View
          accessible
          role="img"
          aria-label={t('proof.signatureOf', { name })}
          style={styles.preview}
        >
          <SignatureDrawing strokes={strokes} />
        </View>
      }
      trailing={
        canDelete && <RoundButton icon={Trash} label={deleteLabel} onPress={deleteIfConfirmed} />
      }
    />
  );
}

/** A job's signatures, with the actions that add one and that print the proof of work. */
export function SignOffSection({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const openProof = useOpenProof(jobId);
  const signatures = sortBy(useRecords('signatures', { jobId }), ['createdAt']);
  return (
    <Surface
      title={t('proof.signOff')}
      action={{
        label: t('proof.getSignature'),
        icon: Signature,
        onPress: () => go.navigate('Signature', { jobId }),
      }}
    >
      {signatures.length === 0 && <Txt color={colors.quiet}>{t('proof.signOffHint')}</Txt>}
      {signatures.map(signature => (
        <SignatureRow key={signature.id} signature={signature} />
      ))}
      <ActionButton
        look="tinted"
        icon={FileCheck}
        label={t('proof.proofOfWork')}
        onPress={openProof}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: PREVIEW_WIDTH,
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
});
