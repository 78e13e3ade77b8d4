import { xor } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { explain } from '../../hooks/feedback';
import { matchesWords } from '../../utils/search';
import { ActionButton, type Action } from './ActionButton';
import { Banner } from './Banner';
import type { Option } from './Chips';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { TickRow } from './TickRow';
import { Txt } from './Txt';

export interface ChoiceSheetProps {
  title: string;
  options: Option[];
  chosen: string[];
  multiple?: boolean;
  onChange(chosen: string[]): unknown;
  /** Makes a new option from the text that was searched for, and gives its value. */
  onAdd?(name: string): Promise<string>;
  /** What to do if there are no `options`. It runs after `onClose`. */
  emptyAction?: Action;
  onClose(): void;
}

const MOST_SHOWN = 40;
const SEARCH_FROM = 8;

export function ChoiceSheet({
  title,
  options,
  chosen,
  multiple,
  onChange,
  onAdd,
  emptyAction,
  onClose,
}: ChoiceSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [failure, setFailure] = useState<string>();
  const name = query.trim();
  const matches = matchesWords(query);
  const found = options.filter(option => matches(option.label, option.detail));

  function choose(value: string) {
    if (!multiple) {
      onClose();
    }
    return onChange(multiple ? xor(chosen, [value]) : [value]);
  }

  return (
    <Sheet title={title} scrollable={false} onClose={onClose}>
      {(onAdd || options.length >= SEARCH_FROM) && (
        <SearchBox
          label={t(onAdd ? 'common.searchOrAdd' : 'common.search')}
          value={query}
          onChange={setQuery}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        {found.slice(0, MOST_SHOWN).map(({ value, label, detail }) => (
          <TickRow
            key={value}
            title={label}
            meta={[detail]}
            single={!multiple}
            ticked={chosen.includes(value)}
            onChange={() => choose(value)}
          />
        ))}
        {found.length > MOST_SHOWN && (
          <Txt variant="meta" center>
            {t('common.searchForMore', { count: found.length - MOST_SHOWN })}
          </Txt>
        )}
        {found.length === 0 && !onAdd && (
          <Txt variant="meta" center>
            {t(name ? 'common.noMatches' : 'common.nothingToChoose')}
          </Txt>
        )}
      </ScrollView>
      {!!failure && <Banner tone="danger" text={failure} />}
      {onAdd && !!name && (
        <ActionButton
          look="tinted"
          icon={Plus}
          label={t('common.addNamed', { name })}
          onPress={() => onAdd(name).then(choose, error => setFailure(explain(error)))}
        />
      )}
      {emptyAction && options.length === 0 && (
        <ActionButton
          look="tinted"
          icon={Plus}
          label={emptyAction.label}
          onPress={() => {
            onClose();
            return emptyAction.onPress();
          }}
        />
      )}
      {multiple && <ActionButton label={t('common.done')} onPress={onClose} />}
    </Sheet>
  );
}
