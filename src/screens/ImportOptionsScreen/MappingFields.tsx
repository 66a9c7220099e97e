import {
  importFieldSchema,
  type ImportField,
  type ImportMapping,
  type RegisterImport,
} from '@lagan/domain/imports';
import { excerptOf } from '@lagan/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { PickerField } from '../../components/form/PickerField';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';

interface Props extends Pick<RegisterImport, 'columns' | 'mapping'> {
  onChange: (mapping: ImportMapping) => void;
}

export function MappingFields({ columns, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<ImportField | null>(null);

  function choose(field: ImportField, index?: number) {
    const changed = { ...mapping, [field]: index };
    if (index === undefined) {
      delete changed[field];
    }
    onChange(changed);
    setOpenField(null);
  }

  return (
    <Section title={t('imports.columns')}>
      {importFieldSchema.options.map(field => {
        const column = columns.find((_, index) => index === mapping[field]);
        return (
          <PickerField
            key={field}
            label={t(`imports.fields.${field}`)}
            value={column?.header ?? t('imports.notRead')}
            hint={
              column?.example
                ? t('imports.options.example', { example: excerptOf(column.example) })
                : undefined
            }
            onPress={() => setOpenField(field)}
          />
        );
      })}
      {openField && (
        <Sheet title={t(`imports.fields.${openField}`)} onClose={() => setOpenField(null)}>
          <ScrollView>
            <CheckRow
              role="radio"
              label={t('imports.notRead')}
              isChecked={mapping[openField] === undefined}
              onPress={() => choose(openField)}
            />
            {columns.map(({ header }, index) => (
              <CheckRow
                key={index}
                role="radio"
                label={header}
                isChecked={mapping[openField] === index}
                onPress={() => choose(openField, index)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </Section>
  );
}
