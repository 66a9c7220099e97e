import { zodResolver } from '@hookform/resolvers/zod';
import { importOptionsSchema, type RegisterImport } from '@lagan/domain/imports';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckField } from '../../components/form/CheckField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { CountryField } from '../../components/form/CountryField';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { checkedBy, typedOptionalText } from '../../components/form/typedValues';
import { useAccount } from '../../contexts/AccountContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useImport } from '../../hooks/useImport';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { MappingFields } from './MappingFields';

const typedOptions = importOptionsSchema.extend({ registerUrl: typedOptionalText });
const resolver = zodResolver(checkedBy(typedOptions, importOptionsSchema));
const units = importOptionsSchema.shape.units.unwrap().options;

function OptionsForm({ job }: { job: RegisterImport }) {
  const { t } = useTranslation();
  const { imports } = useAccount();
  const { show } = useImport(job.id);
  const form = useForm({
    resolver,
    defaultValues: {
      ...job.options,
      registerUrl: job.options.registerUrl ?? '',
      mapping: job.mapping,
    },
  });
  const { control } = form;
  const mapping = useController({ control, name: 'mapping' }).field;
  const leave = useDiscardGuard(form.formState.isDirty);
  const saving = useSubmit(form, async options => {
    show(await imports.change(job.id, options));
    leave();
  });

  return (
    <FormPage title={t('imports.options.title')} subtitle={job.fileName} saving={saving}>
      <TextField
        control={control}
        name="register"
        label={t('imports.options.register')}
        hint={t('imports.options.registerHint')}
      />
      <TextField
        control={control}
        name="registerUrl"
        kind="link"
        label={t('imports.options.registerUrl')}
      />
      <CountryField control={control} name="countryCode" hint={t('imports.options.countryHint')} />
      <ChoiceField
        control={control}
        name="units"
        label={t('imports.options.units')}
        choices={units}
        labelOf={unit => t(`imports.options.unitNames.${unit}`)}
      />
      <CheckField
        control={control}
        name="protectsAll"
        label={t('imports.options.protectsAll')}
        hint={t('editor.fields.protectedHint')}
      />
      <MappingFields
        columns={job.columns}
        mapping={mapping.value ?? {}}
        onChange={mapping.onChange}
      />
    </FormPage>
  );
}

/** Opened from the import's own screen, so the import is already loaded. */
export function ImportOptionsScreen({ route }: ScreenProps<'ImportOptions'>) {
  const job = useImport(route.params.importId).query.data;
  return job && <OptionsForm job={job} />;
}
