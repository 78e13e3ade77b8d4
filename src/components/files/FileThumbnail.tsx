import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import type { Row } from '@jobwren/domain/records/collections';
import { useFileUri } from '../../hooks/files';
import { colors, radius, size as sizes } from '../../theme';

function PhotoContent({ file }: { file: Row<'files'> }) {
  const { uri, error } = useFileUri(file, 'thumbnail');
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const isUndecodable = !!uri && uri === undecodableUri;
  const Placeholder = error || isUndecodable ? ImageOff : ImageIcon;
  // A queued photo has no thumbnail yet. `resize` makes Android decode it at the displayed size.
  return uri && !isUndecodable ? (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      onError={() => setUndecodableUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Placeholder size={sizes.icon} color={colors.quiet} />
  );
}

interface FileThumbnailProps {
  file: Row<'files'>;
  /** The side of the square in points. By default it fills the width of its parent. */
  size?: number;
}

/** A decorative square: a photo's thumbnail, or an icon for a document. */
export function FileThumbnail({ file, size }: FileThumbnailProps) {
  return (
    <View aria-hidden style={[styles.square, size !== undefined && { width: size }]}>
      {isPhoto(file) ? (
        <PhotoContent file={file} />
      ) : (
        <FileText size={sizes.icon} color={colors.body} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
});
