import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common';
import { useGo } from '../../hooks/navigation';

/** Opens the search screen from a title bar. */
export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useGo();
  return (
    <RoundButton
      onBand
      icon={Search}
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
