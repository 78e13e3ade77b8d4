export { FileGallery } from './FileGallery';
export { FileThumbnail } from './FileThumbnail';
export { JobPhotosField } from './JobPhotosField';
export { UploadList } from './UploadList';
