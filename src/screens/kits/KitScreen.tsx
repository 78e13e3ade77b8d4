import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteKit } from '@jobwren/domain/kits/kits';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Banner,
  DeleteButton,
  Page,
  RoundButton,
  Section,
  WithRecord,
} from '../../components/common';
import { LinesSection } from '../../components/documents/LinesSection';
import { useKitTasks } from '../../hooks/kits';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { KitNameSheet } from './KitNameSheet';
import { KitTaskRow } from './KitTaskRow';

function KitEditor({ kit }: { kit: Row<'kits'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const tasks = useKitTasks(kit.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const openTaskForm = (id?: string) => go.navigate('KitTaskForm', { kitId: kit.id, id });
  return (
    <Page
      layout="form"
      title={kit.name}
      subtitle={t('kits.kit')}
      actions={
        <RoundButton
          onBand
          icon={Pencil}
          label={t('kits.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }
    >
      <Banner text={t('kits.pricesHint')} />
      <LinesSection parent={{ parentType: 'kit', parentId: kit.id }} editable />
      <Section
        title={t('jobs.tasks')}
        empty={t('jobs.noTasks')}
        action={{ label: t('jobs.addTask'), icon: Plus, onPress: () => openTaskForm() }}
      >
        {tasks.map(task => (
          <KitTaskRow
            key={task.id}
            task={task}
            siblings={tasks}
            onPress={() => openTaskForm(task.id)}
          />
        ))}
      </Section>
      <DeleteButton operation={deleteKit} id={kit.id} warning={t('kits.deleteWarning')} />
      {isRenaming && <KitNameSheet kit={kit} onClose={() => setIsRenaming(false)} />}
    </Page>
  );
}

export function KitScreen({ route }: ScreenProps<'Kit'>) {
  return (
    <WithRecord kind="kits" id={route.params.id}>
      {kit => <KitEditor kit={kit} />}
    </WithRecord>
  );
}
