import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, sizes } from '../styles/spacing';
import { Icon, type IconName } from './Icon';

export function IconBadge({ name, isLarge = false }: { name: IconName; isLarge?: boolean }) {
  return (
    <View style={[styles.badge, isLarge && styles.large]}>
      <Icon name={name} color="primary" size={isLarge ? sizes.iconLarge : sizes.iconMedium} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  large: { width: sizes.thumbnail, height: sizes.thumbnail, alignSelf: 'center' },
});
