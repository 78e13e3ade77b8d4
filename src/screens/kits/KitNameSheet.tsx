import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { createKit, renameKit } from '@jobwren/domain/kits/kits';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Banner, Sheet } from '../../components/common';
import { TextField } from '../../components/form';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

interface KitNameSheetProps {
  /** The kit to rename. Without one, the sheet creates an empty kit and opens it. */
  kit?: Row<'kits'>;
  onClose(): void;
}

export function KitNameSheet({ kit, onClose }: KitNameSheetProps) {
  const { t } = useTranslation();
  const [perform, go] = [usePerform(), useGo()];
  const form = useEntryForm({
    initial: { name: kit?.name ?? '' },
    async submit({ name }) {
      if (kit) {
        await perform(renameKit, { id: kit.id, name }, kit.version);
        return onClose();
      }
      const id = await perform(createKit, { id: uuid(), name });
      onClose();
      go.navigate('Kit', { id });
    },
  });
  return (
    <Sheet title={t(kit ? 'kits.rename' : 'kits.new')} onClose={onClose}>
      <TextField
        {...form.field('name')}
        label={t('kits.name')}
        placeholder={t('kits.nameExample')}
        autoFocus
        onEnter={form.submit}
      />
      {!!form.failure && <Banner tone="danger" text={form.failure} />}
      <ActionButton label={t(kit ? 'common.save' : 'kits.create')} onPress={form.submit} />
    </Sheet>
  );
}
