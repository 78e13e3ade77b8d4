import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { FileParent } from '@jobwren/domain/files/parent';
import { useAccent, useDevice } from '../../hooks/contexts';
import { radius, size, space } from '../../theme';
import { ActionButton, Banner, Inline, Stack, Tappable, Txt, type Action } from '../common';
import { useAction } from '../common/Tappable';
import { useAddFiles } from './useAddFiles';

function SourceButton({ label, icon: Icon, onPress }: Required<Action>) {
  const { strong, tint } = useAccent();
  const { run, slow } = useAction(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={slow}
      onPress={run}
      style={[styles.button, { backgroundColor: tint }]}
    >
      {slow ? (
        <ActivityIndicator aria-hidden color={strong} />
      ) : (
        <Icon size={size.icon} color={strong} />
      )}
      <Txt variant="label" color={strong} center>
        {label}
      </Txt>
    </Tappable>
  );
}

interface AddFileButtonsProps {
  parent: FileParent;
  photosOnly?: boolean;
}

/** The sources are buttons and not a sheet: iOS cannot present a picker while a modal closes. */
export function AddFileButtons({ parent, photosOnly }: AddFileButtonsProps) {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const { takePhoto, pickPhotos, pickDocuments, cameraError, errors } = useAddFiles(parent);
  return (
    <Stack gap="sm">
      <Inline wrap style={styles.row}>
        <SourceButton label={t('files.takePhoto')} icon={Camera} onPress={takePhoto} />
        <SourceButton label={t('files.fromGallery')} icon={Images} onPress={pickPhotos} />
        {!photosOnly && (
          <SourceButton label={t('files.addDocument')} icon={Paperclip} onPress={pickDocuments} />
        )}
      </Inline>
      {cameraError === 'denied' && (
        <Banner
          tone="warning"
          text={t('files.cameraDenied')}
          action={{ label: t('files.openSettings'), onPress: photoPicker.openCameraSettings }}
        />
      )}
      {cameraError === 'unavailable' && (
        <Banner tone="warning" text={t('files.cameraUnavailable')} />
      )}
      {cameraError && (
        <ActionButton icon={Images} label={t('files.chooseFromGallery')} onPress={pickPhotos} />
      )}
      {errors.length > 0 && <Banner tone="danger" text={errors.join('\n')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
});
