import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { recordsIn, type Selection } from '../../services/pins/selection';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { effects } from '../../styles/theme';
import { RecordPreview } from './RecordPreview';
import { SharedSpotList } from './SharedSpotList';

interface Props {
  selection: Selection;
  onOpen: (recordId: string) => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** Previews one record, or lists several that share a spot. The map stays usable above it. */
export function SelectionCard({ selection, onOpen, onClose, onHeightChange }: Props) {
  const { t } = useTranslation();
  const records = useMemo(() => recordsIn(selection), [selection]);
  const [first] = records;
  const isList = records.length > 1;
  useBackButton(onClose, useIsFocused());

  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.card, isList && styles.tall]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {isList
            ? t(`explore.preview.sharedSpot.${first.type}`, { count: records.length })
            : first.title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {isList ? (
        <SharedSpotList key={first.id} records={records} onOpen={onOpen} />
      ) : (
        <RecordPreview record={first} selection={selection} onOpen={() => onOpen(first.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    ...effects.floating,
  },
  tall: { height: '60%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.tiny,
    paddingLeft: spacing.regular,
    paddingRight: spacing.tiny,
  },
  title: { flex: 1, marginVertical: spacing.small },
});
