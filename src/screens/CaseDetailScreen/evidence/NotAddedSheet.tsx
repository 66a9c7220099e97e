import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { PickProblems } from '../../../components/media/PickProblems';
import { Sheet } from '../../../components/Sheet';
import type { PickProblem } from '../../../hooks/useStaging';
import { spacing } from '../../../styles/spacing';

interface Props {
  problems: PickProblem[];
  onChooseDocument: () => void;
  onClose: () => void;
}

/** Says what went wrong, and offers the document picker, which needs no permission. */
export function NotAddedSheet({ problems, onChooseDocument, onClose }: Props) {
  const { t } = useTranslation();

  function chooseDocument() {
    onClose();
    onChooseDocument();
  }

  return (
    <Sheet title={t('evidence.notAdded')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.problems}>
        <PickProblems problems={problems} />
      </ScrollView>
      <Button
        icon="file-document-outline"
        label={t('evidence.chooseDocument')}
        onPress={chooseDocument}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  problems: { gap: spacing.small },
});
