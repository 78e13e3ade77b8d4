import { isPhoto } from '@jobwren/domain/files/fileTypes';
import { WithRecord } from '../../components/common';
import type { ScreenProps } from '../../hooks/navigation';
import { DocumentDetails } from './DocumentDetails';
import { PhotoViewer } from './PhotoViewer';

export function FileScreen({ route, navigation }: ScreenProps<'File'>) {
  const { id, parent } = route.params;
  return (
    <WithRecord kind="files" id={id}>
      {file =>
        isPhoto(file) ? (
          <PhotoViewer
            photo={file}
            gallery={parent}
            onSelect={photo => navigation.setParams({ id: photo.id })}
          />
        ) : (
          <DocumentDetails file={file} />
        )
      }
    </WithRecord>
  );
}
