import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, sizes } from '../styles/spacing';
import { Icon, type IconName } from './Icon';

/** A tinted square with an icon, which its child covers once there is a picture to show. */
export function Thumbnail({ icon, children }: PropsWithChildren<{ icon: IconName }>) {
  return (
    <View style={styles.thumbnail}>
      <Icon name={icon} color="primary" size={sizes.iconLarge} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
