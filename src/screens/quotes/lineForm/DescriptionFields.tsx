import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common';
import { TextField } from '../../../components/form';
import { PriceSearchSheet } from '../../../components/purchasing/PriceSearchSheet';
import { LineSuggestions } from './LineSuggestions';
import type { LineForm } from './useLineForm';

interface DescriptionFieldsProps {
  form: LineForm;
  isNewLine: boolean;
  hasSupplier: boolean;
}

/** The description, with the two ways to fill in a line from a known price. */
export function DescriptionFields({ form, isNewLine, hasSupplier }: DescriptionFieldsProps) {
  const { t } = useTranslation();
  const [isSuggesting, setSuggesting] = useState(isNewLine);
  const [isSearchOpen, setSearchOpen] = useState(false);
  return (
    <>
      <TextField
        {...form.field('description')}
        label={t('documents.description')}
        placeholder={hasSupplier ? t('documents.descriptionHint') : undefined}
        kind="wrapping"
        autoFocus={isNewLine}
        onTyped={text => !text && setSuggesting(true)}
      />
      {isSuggesting && (
        <LineSuggestions
          form={form}
          includePriceItems={hasSupplier}
          onApplied={() => setSuggesting(false)}
        />
      )}
      {hasSupplier && (
        <ActionButton
          look="tinted"
          icon={Search}
          label={t('documents.searchPrices')}
          onPress={() => setSearchOpen(true)}
        />
      )}
      {isSearchOpen && (
        <PriceSearchSheet
          initialQuery={isSuggesting ? form.values().description : ''}
          onSelect={item => {
            form.applyPriceItem(item);
            setSuggesting(false);
          }}
          onClose={() => setSearchOpen(false)}
        />
      )}
    </>
  );
}
