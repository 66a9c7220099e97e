import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowContext } from '../../contexts/RowContext';
import { spacing } from '../../styles/spacing';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props {
  rows: {
    fields: unknown[];
    swap(first: number, second: number): void;
    remove(index: number): void;
  };
  index: number;
  rowName: string;
}

export function MovableRow({ rows, index, rowName, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const row = `${rowName} ${index + 1}`;

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary" style={styles.name}>
          {row}
        </Text>
        <IconButton
          icon="arrow-up"
          label={t('editor.rows.up', { row })}
          disabled={index === 0}
          onPress={() => rows.swap(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('editor.rows.down', { row })}
          disabled={index === rows.fields.length - 1}
          onPress={() => rows.swap(index, index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('editor.rows.remove', { row })}
          onPress={() => rows.remove(index)}
        />
      </View>
      <RowContext value={rows.fields.length > 1 ? row : null}>{children}</RowContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.small,
    marginRight: -spacing.small,
  },
  name: { flex: 1 },
});
