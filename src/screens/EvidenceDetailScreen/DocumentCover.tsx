import type { Evidence } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EvidenceThumbnail } from '../../components/media/EvidenceThumbnail';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/spacing';

export function DocumentCover({ item }: { item: Evidence }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = () =>
    navigation.navigate('DocumentViewer', { caseId: item.caseId, itemId: item.id });

  return (
    <Card style={styles.cover}>
      <EvidenceThumbnail item={item} />
      <Button label={t('evidence.openDocument')} onPress={open} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: spacing.regular, padding: spacing.large },
});
