import { buildPreview } from '../../dev/preview';

export default () => buildPreview();
