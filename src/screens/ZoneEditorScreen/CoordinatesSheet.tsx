import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import type { ZoneForm } from './useZoneForm';

interface Props {
  form: ZoneForm;
  problem: string | null;
  onClose: () => void;
}

export function CoordinatesSheet({ form, problem, onClose }: Props) {
  const { t } = useTranslation();

  function close() {
    form.clearErrors('polygon');
    onClose();
  }

  function closeIfSound() {
    if (problem === null) {
      close();
    } else {
      form.setError('polygon', { message: problem });
    }
  }

  return (
    <Sheet title={t('zones.editor.type')} onClose={close}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextField
          control={form.control}
          name="polygon"
          kind="paragraphs"
          label={t('zones.editor.coordinates')}
          hint={t('zones.editor.coordinatesHint')}
        />
      </ScrollView>
      <Button label={t('common.done')} onPress={closeIfSound} />
    </Sheet>
  );
}
