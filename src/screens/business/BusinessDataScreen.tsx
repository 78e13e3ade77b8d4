import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadBusinessExport } from '../../api/business';
import { ActionButton, Page, Surface, TickRow, Txt } from '../../components/common';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import type { ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';

export function BusinessDataScreen({ navigation }: ScreenProps<'BusinessData'>) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { fileSystem, sharing } = useDevice();
  const fileName = `jobwren-export-${useToday()}.zip`;
  const [includeFiles, setIncludeFiles] = useState(true);

  async function shareExport() {
    const directory = await fileSystem.openDirectory('exports');
    await downloadBusinessExport(api, directory, fileName, includeFiles);
    try {
      await sharing.share({
        fileName,
        mime: 'application/zip',
        uri: await directory.getUri(fileName),
      });
    } finally {
      await directory.removeFile(fileName);
    }
  }

  return (
    <Page title={t('business.data.title')} layout="form">
      <Surface title={t('business.data.exportTitle')}>
        <Txt>{t('business.data.exportText')}</Txt>
        <TickRow
          title={t('business.data.includeFiles')}
          ticked={includeFiles}
          onChange={setIncludeFiles}
        />
        <ActionButton icon={Download} label={t('business.data.export')} onPress={shareExport} />
      </Surface>
      <Surface title={t('business.data.closeTitle')}>
        <Txt>{t('business.data.closeText')}</Txt>
        <ActionButton
          look="danger"
          icon={Trash}
          label={t('business.data.deleteTitle')}
          onPress={() => navigation.navigate('DeleteBusiness')}
        />
      </Surface>
    </Page>
  );
}
