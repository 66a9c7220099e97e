import { dismissing, restoring } from '@lagan/domain/cases/intents';
import type { Note, NoteVersion } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useCaseActions } from '../../../hooks/useCaseActions';
import { formatMoment } from '../../../i18n/dates';
import { spacing } from '../../../styles/spacing';

export function EarlierVersions({ note, onClose }: { note: Note; onClose: () => void }) {
  const { t } = useTranslation();
  const { save } = useCaseActions();
  const confirm = useConfirm();

  async function dismiss(version: NoteVersion) {
    if (await confirm(t('notes.dismissQuestion', { returnObjects: true }))) {
      await save(dismissing(note, version));
    }
  }

  return (
    <Sheet title={t('notes.versionsTitle')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.versions}>
        <Text variant="bodySmall" color="textSecondary">
          {t('notes.versionsExplained')}
        </Text>
        <Card>
          <Pill label={t('notes.current')} />
          <Text selectable>{note.body}</Text>
        </Card>
        {note.earlierVersions.map(version => (
          <Card key={version.editId}>
            <Pill tone="neutral" label={formatMoment(version.madeAt)} />
            <Text selectable>{version.body}</Text>
            <ButtonRow>
              <Button
                variant="outlined"
                label={t('notes.dismiss')}
                onPress={() => dismiss(version)}
              />
              <Button
                label={t('research.restore')}
                onPress={() => save(restoring(note, version))}
              />
            </ButtonRow>
          </Card>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.medium },
});
