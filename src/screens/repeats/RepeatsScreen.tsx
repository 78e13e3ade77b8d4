import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow, LongList, Page } from '../../components/common';
import { formatFrequency, getRepeatPill } from '../../components/repeats/labels';
import { useFormats } from '../../hooks/business';
import type { ScreenProps } from '../../hooks/navigation';
import { matchesWords } from '../../utils/search';
import { useRepeatList } from './repeatJobs';

export function RepeatsScreen({ navigation }: ScreenProps<'Repeats'>) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const [searchText, setSearchText] = useState('');
  const matches = matchesWords(searchText);
  const items = useRepeatList().filter(item => matches(item.repeat.title, item.clientName));
  return (
    <Page title={t('repeats.title')} layout="fill">
      <LongList
        items={items}
        keyOf={item => item.repeat.id}
        renderRow={({ repeat, clientName, nextVisit }) => (
          <ItemRow
            card
            title={repeat.title}
            meta={[clientName, formatFrequency(repeat)]}
            note={!!nextVisit && t('repeats.next', { date: date(nextVisit) })}
            pill={getRepeatPill(repeat)}
            onPress={() => navigation.navigate('Repeat', { id: repeat.id })}
          />
        )}
        search={{ label: t('repeats.search'), value: searchText, onChange: setSearchText }}
        empty={{
          icon: Repeat,
          title: t('repeats.empty'),
          hint: t('repeats.emptyHint'),
          action: {
            label: t('repeats.openJobs'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
          },
        }}
      />
    </Page>
  );
}
