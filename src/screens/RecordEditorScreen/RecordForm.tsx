import type { ArchiveRecord, RecordContent } from '@lagan/domain/archive/record';
import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureNotice } from '../../components/FailureNotice';
import { HeaderBand } from '../../components/HeaderBand';
import { Notice } from '../../components/Notice';
import { Page, PageBody, PageFooter } from '../../components/Page';
import { CommonFields } from './CommonFields';
import type { CommonValues } from './commonValues';
import { ImagesField } from './ImagesField';
import { ModelField } from './ModelField';
import { useRecordSaving } from './useRecordSaving';
import { WaitingUploads } from './WaitingUploads';

interface Props<Typed extends CommonValues, Content extends RecordContent> {
  form: UseFormReturn<Typed, unknown, Content>;
  type: RecordContent['type'];
  record?: ArchiveRecord;
  children: ReactNode;
}

/** What the forms of every record type share. Its children are the type's own fields. */
export function RecordForm<Typed extends CommonValues, Content extends RecordContent>(
  props: Props<Typed, Content>,
) {
  const { form, type, record, children } = props;
  const { t } = useTranslation();
  const saving = useRecordSaving(form, record);
  const isPublished = record?.status === 'published';
  const hasProblems = Object.keys(form.formState.errors).length > 0;

  return (
    <Page>
      <HeaderBand
        title={record ? t('editor.editTitle') : t(`editor.newTitles.${type}`)}
        subtitle={t(`records.statuses.${record?.status ?? 'draft'}`)}
      />
      <PageBody>
        {record && <WaitingUploads recordId={record.id} />}
        <FormProvider {...form}>
          <CommonFields />
          {children}
          <ImagesField />
          <ModelField />
        </FormProvider>
      </PageBody>
      <PageFooter>
        {hasProblems && <Notice tone="error" message={t('common.fixFields')} />}
        <FailureNotice error={saving.error} onRetry={saving.retry} />
        {saving.hasConflict && (
          <Button
            variant="destructive"
            label={t('editor.conflict.replace')}
            onPress={saving.overwrite}
          />
        )}
        <ButtonRow>
          <Button
            variant="outlined"
            label={t(isPublished ? 'editor.unpublish' : 'editor.saveDraft')}
            isBusy={saving.isSavingAs('draft')}
            onPress={() => saving.saveAs('draft')}
          />
          <Button
            label={t(isPublished ? 'common.save' : 'editor.publish')}
            isBusy={saving.isSavingAs('published')}
            onPress={() => saving.saveAs('published')}
          />
        </ButtonRow>
      </PageFooter>
    </Page>
  );
}
