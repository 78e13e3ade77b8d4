import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/contexts';
import { Banner } from '../common';

export function LocateFailedBanner() {
  const { t } = useTranslation();
  const { location } = useDevice();
  return (
    <Banner
      tone="warning"
      text={t('map.locateFailed')}
      action={{ label: t('map.settings'), onPress: location.openSettings }}
    />
  );
}
