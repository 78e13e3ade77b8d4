import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

interface ShowMoreButtonProps {
  /** Omitted when the rest is still on the server. */
  hiddenCount?: number;
  onPress(): unknown;
}

export function ShowMoreButton({ hiddenCount, onPress }: ShowMoreButtonProps) {
  const { t } = useTranslation();
  const label = hiddenCount
    ? t('common.showMoreCount', { count: hiddenCount })
    : t('common.showMore');
  return <ActionButton look="plain" label={label} onPress={onPress} />;
}
