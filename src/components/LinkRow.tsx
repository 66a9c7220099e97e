import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  picture: ReactNode;
  endIcon?: IconName | null;
  onPress: () => void;
}

/** A rounded grey row that leads somewhere. Its children go under the text. */
export function LinkRow(props: PropsWithChildren<Props>) {
  const { title, detail, picture, endIcon = 'chevron-right', onPress, children } = props;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {picture}
      <View style={styles.texts}>
        <Text variant="headingSmall" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {children}
      </View>
      {endIcon && <Icon name={endIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: spacing.tiny },
});
