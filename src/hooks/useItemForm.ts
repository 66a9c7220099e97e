import { zodResolver } from '@hookform/resolvers/zod';
import type { ChangedFields, ItemOf } from '@lagan/domain/cases/items';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from '../contexts/AccountContext';
import type { Draft, ItemPlace } from '../services/cases/drafts';
import { formIntent } from '../services/cases/formIntent';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

/** The form of a case or of an item in it. Whatever is typed is kept as a draft until it is saved. */
export function useItemForm<
  Type extends ItemPlace['type'],
  Typed extends FieldValues,
  Valid extends ChangedFields,
>(
  place: ItemPlace & { type: Type },
  schema: z.ZodType<Valid, Typed>,
  valuesOf: (item?: ItemOf<Type>) => Typed & DefaultValues<Typed>,
) {
  const { caseBook, drafts } = useAccount();
  const [draftError, setDraftError] = useState<unknown>(null);

  const [start] = useState(() => {
    const draft = drafts.state.getState().drafts.find(({ itemId }) => itemId === place.itemId);
    const item = caseBook.state
      .getState()
      .cases.get(place.caseId)
      ?.findOf<Type>(place.type, place.itemId);
    return (
      (draft as Draft<Typed, ItemOf<Type>> | undefined) ?? { original: item, typed: valuesOf(item) }
    );
  });
  const { original } = start;

  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: valuesOf(original),
  });
  const dropDraft = () => drafts.drop(place.itemId);
  const leave = useDiscardGuard(form.formState.isDirty, dropDraft);

  const keepDraft = useEffectEvent((typed: Typed) => {
    const isChanged = JSON.stringify(typed) !== JSON.stringify(valuesOf(original));
    const keeping = isChanged ? drafts.keep({ ...place, typed, original }) : dropDraft();
    keeping.then(() => setDraftError(null), setDraftError);
  });

  useEffect(() => {
    form.reset(start.typed, { keepDefaultValues: true });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => keepDraft(values),
    });
  }, [form, start]);

  const saving = useSubmit(form, async fields => {
    if (!original || form.formState.isDirty) {
      await caseBook.save(formIntent(caseBook.state.getState().cases, place, original, fields));
    }
    await dropDraft();
    leave();
  });

  return { form, original, saving: { ...saving, error: saving.error ?? draftError } };
}
