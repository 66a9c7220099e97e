import { countryName } from '@lagan/domain/countries';
import { importFieldSchema, type RegisterImport } from '@lagan/domain/imports';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useAppNavigation } from '../../navigation/routes';

function MatchedColumns({ columns, mapping }: RegisterImport) {
  const { t } = useTranslation();
  const unread = columns.filter((_, index) => !Object.values(mapping).includes(index));

  return (
    <Card>
      {importFieldSchema.options.map(field => {
        const index = mapping[field];
        return (
          index !== undefined && (
            <ValueRow
              key={field}
              label={t(`imports.fields.${field}`)}
              value={columns[index].header}
            />
          )
        );
      })}
      {unread.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('imports.unread', { columns: unread.map(({ header }) => header).join(', ') })}
        </Text>
      )}
    </Card>
  );
}

export function SettingsSummary({ job }: { job: RegisterImport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { register, countryCode, units } = job.options;

  if (job.columns.length === 0) {
    return null;
  }
  return (
    <>
      <Section title={t('imports.settings')}>
        <Card>
          <ValueRow label={t('imports.options.register')} value={register} />
          <ValueRow label={t('imports.options.countryShort')} value={countryName(countryCode)} />
          <ValueRow
            label={t('imports.options.unitsShort')}
            value={t(`imports.options.unitNames.${units}`)}
          />
        </Card>
      </Section>
      <Section title={t('imports.columns')}>
        <MatchedColumns {...job} />
      </Section>
      {job.stage === 'previewed' && (
        <Button
          variant="outlined"
          icon="tune"
          label={t('imports.change')}
          onPress={() => navigation.navigate('ImportOptions', { importId: job.id })}
        />
      )}
    </>
  );
}
