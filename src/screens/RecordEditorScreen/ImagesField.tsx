import { limits } from '@lagan/domain/limits';
import { imageLabelSchema } from '@lagan/domain/media';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MovableRow } from '../../components/form/MovableRow';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { MediaImage, StagedImage } from '../../components/media/CoverImage';
import { PickProblems } from '../../components/media/PickProblems';
import { Section } from '../../components/Section';
import { Thumbnail } from '../../components/Thumbnail';
import { useDevice } from '../../contexts/DeviceContext';
import { useAction } from '../../hooks/useAction';
import { useStaging } from '../../hooks/useStaging';
import { spacing } from '../../styles/spacing';
import type { MediaValues } from './mediaValues';

export function ImagesField() {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const { control } = useFormContext<MediaValues>();
  const rows = useFieldArray({ control, name: 'images' });
  const room = limits.imagesPerRecord - rows.fields.length;
  const { stage, problems } = useStaging(['image']);

  const adding = useAction(async () => {
    const files = await stage(await pickers.pickPhotos(room));
    rows.append(
      files.map(staged => ({ label: imageLabelSchema.parse(staged), staged })),
      { shouldFocus: false },
    );
  });

  return (
    <Section title={t('editor.media.images')}>
      {rows.fields.map(({ id, label, staged }, index) => (
        <MovableRow key={id} rows={rows} index={index} rowName={t('editor.rows.images')}>
          <View style={styles.row}>
            <Thumbnail icon="image-outline">
              {staged ? (
                <StagedImage file={staged} />
              ) : (
                <MediaImage id={label.id} size="thumbnail" />
              )}
            </Thumbnail>
            <View style={styles.words}>
              <TextField
                control={control}
                name={`images.${index}.label.caption`}
                kind="sentence"
                label={t('media.caption')}
              />
              <TextField
                control={control}
                name={`images.${index}.label.credit`}
                label={t('editor.fields.credit')}
              />
            </View>
          </View>
        </MovableRow>
      ))}
      <PickProblems problems={problems} />
      <SubmitButton
        variant="outlined"
        icon="image-plus"
        label={t('editor.media.addImages')}
        disabled={room <= 0}
        action={adding}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  words: { flex: 1, gap: spacing.small },
});
