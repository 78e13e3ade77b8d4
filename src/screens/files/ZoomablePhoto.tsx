import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Row } from '@jobwren/domain/records/collections';
import { Unreachable } from '../../api/api';
import { Banner } from '../../components/common';
import { explain } from '../../hooks/feedback';
import { useFileUri } from '../../hooks/files';
import { colors, space } from '../../theme';
import { usePhotoGestures, type PhotoGestureHandlers } from './usePhotoGestures';

interface ZoomablePhotoProps extends PhotoGestureHandlers {
  photo: Row<'files'>;
}

/** Shows the thumbnail until the original is on the phone. */
export function ZoomablePhoto({ photo, ...handlers }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const thumbnail = useFileUri(photo, 'thumbnail');
  const original = useFileUri(photo, 'original');
  const { gesture, transform, onLayout } = usePhotoGestures(handlers);
  const uri = original.uri ?? thumbnail.uri;
  const reason = original.error && explain(original.error);
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.frame}>
          {!!uri && (
            <Animated.Image
              accessible
              accessibilityLabel={photo.name}
              source={{ uri }}
              resizeMode="contain"
              fadeDuration={0}
              // By default Android decodes a local file at the displayed size, which blurs a zoom.
              resizeMethod="scale"
              style={[StyleSheet.absoluteFill, { transform }]}
            />
          )}
          {!original.uri && !reason && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.inverse}
            />
          )}
        </View>
      </GestureDetector>
      {!!reason && (
        <View style={styles.error}>
          <Banner
            tone="warning"
            text={uri && original.error instanceof Unreachable ? t('files.previewOnly') : reason}
            action={{ label: t('common.retry'), onPress: () => original.refetch() }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  error: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.lg },
});
