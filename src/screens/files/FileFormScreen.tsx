import { useTranslation } from 'react-i18next';
import { isPhoto, joinFileName, splitFileName } from '@jobwren/domain/files/fileTypes';
import { canEditFileLocation } from '@jobwren/domain/files/operations';
import type { Row } from '@jobwren/domain/records/collections';
import { Surface, WithRecord } from '../../components/common';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { FormPage, TextField } from '../../components/form';
import { PinField } from '../../components/map/PinField';
import { useWorkspace } from '../../hooks/contexts';
import { useEntryForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';

const THUMBNAIL_SIZE = 120;

function FileForm({ file }: { file: Row<'files'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { fileActions } = useWorkspace();
  const job = useRecord('jobs', file.jobId);
  const lead = useRecord('leads', file.leadId);
  const form = useEntryForm({
    initial: { name: splitFileName(file).baseName, lat: file.lat, lng: file.lng },
    draftKey: `files/${file.id}`,
    async submit(_values, { name, ...location }) {
      const edits = name === undefined ? location : { ...location, name: joinFileName(file, name) };
      await fileActions.updateFile(file.id, edits);
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title={t(isPhoto(file) ? 'files.editPhoto' : 'files.editDocument')}>
      <Surface>
        {isPhoto(file) && <FileThumbnail file={file} size={THUMBNAIL_SIZE} />}
        <TextField {...form.field('name')} label={t('common.name')} onEnter={form.submit} />
        {canEditFileLocation(file) && (
          <PinField
            label={t('files.location')}
            lat={form.field('lat')}
            lng={form.field('lng')}
            near={job ?? lead}
          />
        )}
      </Surface>
    </FormPage>
  );
}

export function FileFormScreen({ route }: ScreenProps<'FileForm'>) {
  return (
    <WithRecord kind="files" id={route.params.id}>
      {file => <FileForm file={file} />}
    </WithRecord>
  );
}
