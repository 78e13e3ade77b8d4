import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useWorkspace } from '../../hooks/contexts';
import { useUploads } from '../../hooks/files';
import { useRecords } from '../../hooks/local';
import { ActionButton, Banner, ChoiceSheet, Inline, Stack } from '../common';

function MoveToJobSheet({ file, onClose }: { file: Row<'files'>; onClose(): void }) {
  const { t } = useTranslation();
  const { fileActions } = useWorkspace();
  const options = useRecords('jobs').map(job => ({
    value: job.id,
    label: job.title,
    detail: job.number ?? undefined,
  }));
  return (
    <ChoiceSheet
      title={t('files.moveToJob')}
      options={options}
      chosen={[]}
      onChange={([jobId]) => fileActions.retryUpload(file.id, jobId)}
      onClose={onClose}
    />
  );
}

/** Shows why the server refused `file`, and the ways to send it again. Otherwise renders nothing. */
export function RefusedUploadActions({ file }: { file: Row<'files'> }) {
  const { t } = useTranslation();
  const { fileActions } = useWorkspace();
  const [isMoving, setIsMoving] = useState(false);
  const problem = useUploads().refused.find(upload => upload.file.id === file.id)?.problem;
  if (!problem) {
    return null;
  }
  const isParentMissing = problem.code === 'common.notFound';
  return (
    <Stack gap="sm">
      <Banner tone="danger" text={problem.detail} />
      <Inline wrap>
        {isParentMissing && (
          <ActionButton grow label={t('files.moveToJob')} onPress={() => setIsMoving(true)} />
        )}
        <ActionButton
          grow
          look={isParentMissing ? 'tinted' : 'solid'}
          label={t('common.retry')}
          onPress={() => fileActions.retryUpload(file.id)}
        />
      </Inline>
      {isMoving && <MoveToJobSheet file={file} onClose={() => setIsMoving(false)} />}
    </Stack>
  );
}
