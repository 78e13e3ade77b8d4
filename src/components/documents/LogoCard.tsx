import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { removeLogo } from '@jobwren/domain/documents/logo';
import { logos } from '@jobwren/domain/documents/records';
import { uploadFile } from '../../api/upload';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { flash } from '../../hooks/feedback';
import { usePerform, useRecords } from '../../hooks/local';
import { ActionButton, Inline, Surface, Txt } from '../common';

const MAX_LOGO_DIMENSION = 1600;

/** Lets an admin set the logo. A change is saved at once, apart from any surrounding form. */
export function LogoCard() {
  const { t } = useTranslation();
  const [{ photoPicker, fileSystem }, { api }] = [useDevice(), useWorkspace()];
  const perform = usePerform();
  const [logo] = useRecords('logos');

  async function chooseLogo() {
    const [file] = await photoPicker.pickPhotos({ maxDimension: MAX_LOGO_DIMENSION });
    if (file) {
      await uploadFile(api, fileSystem, { path: logos.path, file });
      flash(t('quotes.logo.saved'));
    }
  }

  return (
    <Surface title={t('quotes.logo.title')}>
      {logo && (
        <Image
          accessible
          aria-label={t('quotes.logo.title')}
          source={{ uri: logo.dataUri }}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      <Txt variant="meta">{t('quotes.logo.hint')}</Txt>
      <Inline wrap>
        <ActionButton
          grow
          look="tinted"
          icon={ImagePlus}
          label={t(logo ? 'quotes.logo.change' : 'quotes.logo.choose')}
          onPress={chooseLogo}
        />
        {logo && (
          <ActionButton
            look="danger"
            label={t('quotes.logo.remove')}
            onPress={() => perform(removeLogo, { id: logo.id })}
          />
        )}
      </Inline>
    </Surface>
  );
}

const styles = StyleSheet.create({ logo: { height: 64 } });
