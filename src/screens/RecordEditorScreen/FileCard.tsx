import { formatBytes } from '@lagan/domain/numbers';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/spacing';

interface Props {
  icon: IconName;
  name: string;
  sizeBytes: number;
  onRemove: () => void;
}

export function FileCard({ icon, name, sizeBytes, onRemove, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <IconBadge name={icon} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatBytes(sizeBytes)}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          label={t('editor.rows.remove', { row: name })}
          onPress={onRemove}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
