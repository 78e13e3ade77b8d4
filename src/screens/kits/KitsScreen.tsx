import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph, ItemRow, LongList, Page } from '../../components/common';
import { useKits } from '../../hooks/kits';
import type { ScreenProps } from '../../hooks/navigation';
import { matchesWords } from '../../utils/search';
import { formatContents } from './formatContents';
import { KitNameSheet } from './KitNameSheet';

export function KitsScreen({ navigation }: ScreenProps<'Kits'>) {
  const { t } = useTranslation();
  const kits = useKits();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const matchesSearch = matchesWords(searchText);
  return (
    <Page layout="fill" title={t('kits.title')}>
      <LongList
        items={kits.filter(kit => matchesSearch(kit.name))}
        keyOf={kit => kit.id}
        renderRow={kit => (
          <ItemRow
            card
            leading={<Glyph icon={Package} />}
            title={kit.name}
            meta={[formatContents(kit)]}
            onPress={() => navigation.navigate('Kit', { id: kit.id })}
          />
        )}
        search={{ label: t('kits.search'), value: searchText, onChange: setSearchText }}
        empty={{ icon: Package, title: t('kits.empty'), hint: t('kits.emptyHint') }}
        add={{ label: t('kits.new'), onPress: () => setIsCreating(true) }}
      />
      {isCreating && <KitNameSheet onClose={() => setIsCreating(false)} />}
    </Page>
  );
}
