import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PickProblems } from '../../components/media/PickProblems';
import { Section } from '../../components/Section';
import { useDevice } from '../../contexts/DeviceContext';
import { useAction } from '../../hooks/useAction';
import { useStaging } from '../../hooks/useStaging';
import { FileCard } from './FileCard';
import type { MediaValues } from './mediaValues';

export function ModelField() {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const { control } = useFormContext<MediaValues>();
  const { value: model, onChange } = useController({ control, name: 'model' }).field;
  const { stage, problems } = useStaging(['model']);

  const choosing = useAction(async () => {
    const [staged] = await stage(await pickers.pickFile());
    if (staged) {
      onChange({ sizeBytes: staged.sizeBytes, staged });
    }
  });

  return (
    <Section title={t('records.model')}>
      {model && (
        <FileCard
          icon="cube-outline"
          name={model.staged?.name ?? t('records.model')}
          sizeBytes={model.sizeBytes}
          onRemove={() => onChange(null)}
        />
      )}
      <PickProblems problems={problems} />
      <SubmitButton
        variant="outlined"
        icon="cube-outline"
        label={t(model ? 'editor.media.replaceModel' : 'editor.media.addModel')}
        action={choosing}
      />
    </Section>
  );
}
