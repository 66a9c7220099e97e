import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { markerStyles } from './markerStyles';

/** The picture of a port or a route's badge, in the colour of the routes. */
export function TradePin({ icon, isSelected }: { icon: IconName; isSelected: boolean }) {
  return (
    <View style={markerStyles.square}>
      <View testID="pin" style={[markerStyles.disc, styles.pin, isSelected && styles.selected]}>
        <Icon name={icon} color="onPrimary" size={sizes.iconSmall} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { padding: spacing.tiny, borderRadius: radius.control, backgroundColor: colors.cyan },
  selected: { backgroundColor: colors.buoy },
});
