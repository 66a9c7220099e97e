import { zodResolver } from '@hookform/resolvers/zod';
import { caseFieldsSchema } from '@lagan/domain/cases/items';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../hooks/useSubmit';

const resolver = zodResolver(caseFieldsSchema.pick({ title: true }));

interface Props {
  startsOpen: boolean;
  onCreate: (fields: { title: string }) => Promise<void>;
}

export function NewCaseInPlace({ startsOpen, onCreate }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(startsOpen);
  const form = useForm({ resolver, defaultValues: { title: '' } });
  const creating = useSubmit(form, onCreate);

  if (!isOpen) {
    return (
      <Button
        variant="outlined"
        icon="plus"
        label={t('research.newCase')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      <TextField
        control={form.control}
        name="title"
        label={t('dossier.newCaseTitle')}
        onSubmit={creating.run}
      />
      <SubmitButton label={t('dossier.createAndAdd')} action={creating} />
    </>
  );
}
