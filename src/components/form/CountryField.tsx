import { countriesByName, countryName } from '@lagan/domain/countries';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountryList } from '../CountryList';
import { Sheet } from '../Sheet';
import { PickerField } from './PickerField';
import type { FieldBinding } from './TextField';

export function CountryField<Typed extends FieldValues, Valid>(
  props: FieldBinding<Typed, Valid> & { hint: string },
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);

  function choose(code: string) {
    field.onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('countries.country')}
        value={field.value ? countryName(field.value) : t('countries.choose')}
        hint={props.hint}
        problem={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isTall title={t('countries.choose')} onClose={() => setIsOpen(false)}>
          <CountryList
            role="radio"
            countries={countriesByName()}
            chosenCodes={[field.value]}
            onPress={choose}
          />
        </Sheet>
      )}
    </>
  );
}
