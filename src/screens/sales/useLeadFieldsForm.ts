import { pick } from 'es-toolkit';
import { useState } from 'react';
import type { Edits, Row } from '@jobwren/domain/records/collections';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

/** Edits some fields of a lead, with a draft that is separate from the main lead form's. */
export function useLeadFieldsForm<Field extends keyof Edits<'leads'>>(
  lead: Row<'leads'>,
  fields: Field[],
) {
  const navigation = useGo();
  const perform = usePerform();
  const [seenVersion] = useState(lead.version);
  return useEntryForm({
    initial: pick(lead, fields),
    draftKey: `leads/${lead.id}/${fields.join()}`,
    async submit(_values, changedValues) {
      await perform(leadWrites.update, { ...changedValues, id: lead.id }, seenVersion);
      navigation.goBack();
    },
  });
}
