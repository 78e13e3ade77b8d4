import { isEqual, pick, pickBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Refusal } from '@jobwren/domain/core/refusal';
import type { recordOperations } from '@jobwren/domain/operations/recordOperations';
import type { Creation, Edits, Kind, Row } from '@jobwren/domain/records/collections';
import { ui } from '../store/ui';
import { useAppStore } from './contexts';
import { explain } from './feedback';
import { usePerform } from './local';

/** Ties a field component to its value. */
export interface Binding {
  control: Control;
  name: string;
  clearError(): void;
}

interface FormOptions<Values> {
  initial: Values;
  /** What was typed is kept under this key until it is saved. Leave it out for passwords. */
  draftKey?: string;
  /** A Refusal thrown here shows beside the fields that it names. */
  submit(values: Values, changed: Partial<Values>): Promise<unknown>;
}

const changesFrom = (initial: FieldValues, values: FieldValues) =>
  pickBy(values, (value, name) => !isEqual(value, initial[name]));

/** A form with no rules of its own: the operation that it runs checks the input. */
export function useEntryForm<Values extends FieldValues>({
  initial,
  draftKey,
  submit,
}: FormOptions<Values>) {
  const store = useAppStore();
  const key = draftKey && `draft/${draftKey}`;
  const [opened] = useState(initial);
  const [draft, setDraft] = useState(() =>
    key ? (store.getState().ui[key] as FieldValues | undefined) : undefined,
  );
  const form = useForm<FieldValues>({ defaultValues: { ...opened, ...draft } });
  const [failure, setFailure] = useState<string>();
  // Set from the tap on Save until something is changed, so that a second tap saves nothing.
  const spent = useRef(false);
  const hasFailed = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name) {
            return;
          }
          spent.current = false;
          const value = changesFrom(opened, values);
          if (key) {
            store.dispatch(
              Object.keys(value).length > 0
                ? ui.actions.remembered({ key, value })
                : ui.actions.forgotten(key),
            );
          }
        },
      }),
    [form, key, opened, store],
  );

  const forgetDraft = () => key && store.dispatch(ui.actions.forgotten(key));
  const shown = useRef(new Set<string>()).current;

  function showFailure(error: unknown) {
    const errors = error instanceof Refusal ? error.problem.errors : [];
    const atFields = errors.filter(({ field }) => shown.has(field));
    // Backwards, so that a field's first message stands and the first field has the focus.
    [...atFields]
      .reverse()
      .forEach(({ field, detail }) =>
        form.setError(field, { message: detail }, { shouldFocus: true }),
      );
    if (errors.length === 0 || atFields.length < errors.length) {
      setFailure(explain(error));
    }
  }

  return {
    field(name: FieldPath<Values>): Binding {
      shown.add(name);
      return { control: form.control, name, clearError: () => form.clearErrors(name) };
    },
    /** Reads a value, and redraws the screen when it changes. */
    watch: <Name extends keyof Values & string>(name: Name): Values[Name] => form.watch(name),
    values: () => form.getValues() as Values,
    set(values: Partial<Values>) {
      Object.entries(values).forEach(([name, value]) => form.setValue(name, value));
      form.clearErrors(Object.keys(values));
    },
    failure,
    clearFailure: () => setFailure(undefined),
    restored: !!draft,
    startOver() {
      form.reset(opened);
      setDraft(undefined);
      forgetDraft();
    },
    async submit() {
      if (spent.current) {
        return;
      }
      spent.current = true;
      // Clearing re-renders every field, which would delay an ordinary save.
      if (hasFailed.current) {
        form.clearErrors();
        setFailure(undefined);
      }
      const values = form.getValues() as Values;
      try {
        await submit(values, changesFrom(opened, values) as Partial<Values>);
        forgetDraft();
      } catch (error) {
        spent.current = false;
        hasFailed.current = true;
        showFailure(error);
      }
    },
  };
}

export type EntryForm<Values extends FieldValues = FieldValues> = ReturnType<
  typeof useEntryForm<Values>
>;

interface RecordFormOptions<K extends Kind, Values> {
  writes: Pick<ReturnType<typeof recordOperations<K>>, 'create' | 'update'>;
  /** The record to edit. Without one, the form makes a new record. */
  record?: Row<K>;
  /** The form's fields, with the values that a new record starts from. */
  blank: Values;
  /** What a new record gets besides, such as its parent. */
  fixed?: Creation<K>;
  onSaved(id: string): void;
}

/** Makes or edits one record. An edit sends only the fields that were changed. */
export function useRecordForm<K extends Kind, Values extends Creation<K> & FieldValues>(
  kind: K,
  { writes, record, blank, fixed, onSaved }: RecordFormOptions<NoInfer<K>, Values>,
) {
  const perform = usePerform();
  const [seenVersion] = useState(record?.version);
  return useEntryForm<Values>({
    initial: record ? (pick(record as FieldValues, Object.keys(blank)) as Values) : blank,
    draftKey: `${kind}/${record?.id ?? JSON.stringify(fixed ?? 'new')}`,
    submit: async (values, changed) =>
      onSaved(
        await (record
          ? perform(writes.update, { ...(changed as Edits<K>), id: record.id }, seenVersion)
          : perform(writes.create, { ...fixed, ...values, id: uuid() })),
      ),
  });
}
