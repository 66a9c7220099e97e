import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/media/CoverImage';
import { recordIcons } from '../../components/records/recordIcons';
import { SeaGradient } from '../../components/SeaGradient';
import { Text } from '../../components/Text';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/spacing';

/** The record's first image, over a drawn sea that shows while there is none. */
export function HeaderImage({ record }: { record: ArchiveRecord }) {
  const cover = record.images.at(0);
  return (
    <View style={styles.header}>
      <SeaGradient surface="cyanBright" />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 220"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M90 0h40L100 220H20zM230 0h26l74 220h-70z" fill={colors.onPrimary} opacity={0.1} />
        <Path d="M0 196q70-22 170-6t220-8v38H0z" fill={colors.seaBed} />
      </Svg>
      <Icon name={recordIcons[record.type]} color="onPrimary" size={sizes.thumbnail} />
      {cover && <MediaImage id={cover.id} size="screen" label={cover.caption || record.title} />}
      {Boolean(cover?.credit) && (
        <Text variant="caption" color="onPrimary" numberOfLines={2} style={styles.credit}>
          {cover?.credit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.scrimDeep,
  },
  header: { height: sizes.headerImage, alignItems: 'center', justifyContent: 'center' },
});
