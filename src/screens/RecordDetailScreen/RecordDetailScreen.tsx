import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBand } from '../../components/HeaderBand';
import { HelpButton } from '../../components/HelpButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { MissingRecordPage } from '../../components/records/MissingRecordPage';
import { RoundButton } from '../../components/RoundButton';
import { ScreenStatusBar } from '../../components/ScreenStatusBar';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/spacing';
import { Gallery } from './Gallery';
import { HeaderImage } from './HeaderImage';
import { RecordActions } from './RecordActions';
import { RecordHeading } from './RecordHeading';
import { RecordSections } from './RecordSections';

// From here the round buttons would cover text, so a band takes their place.
const BAND_FROM_OFFSET = sizes.headerImage - sizes.touchTarget - spacing.large;

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const query = useRecord(route.params.recordId);
  const record = query.data;
  const [isPastImage, setIsPastImage] = useState(false);

  if (!record) {
    return <MissingRecordPage query={query} />;
  }
  return (
    <Page>
      <ScreenStatusBar ground="dark" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        scrollEventThrottle={50}
        onScroll={event => setIsPastImage(event.nativeEvent.contentOffset.y > BAND_FROM_OFFSET)}
      >
        <HeaderImage record={record} />
        <View style={styles.body}>
          <RecordHeading record={record} />
          {query.isError && (
            <Notice tone="caution" icon="cloud-off-outline" message={t('records.savedCopy')} />
          )}
          <RecordActions record={record} />
          {record.images.length > 0 && <Gallery images={record.images} />}
          <RecordSections record={record} />
        </View>
      </ScrollView>
      {isPastImage ? (
        <View style={styles.band}>
          <HeaderBand title={record.title} help="record" />
        </View>
      ) : (
        <View style={[styles.buttons, { top: insets.top + spacing.medium }]}>
          <RoundButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          <HelpButton isFloating topic="record" />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.primary },
  body: { gap: spacing.regular, padding: spacing.regular, paddingBottom: spacing.wide },
  band: { position: 'absolute', top: 0, left: 0, right: 0 },
  buttons: {
    position: 'absolute',
    left: spacing.regular,
    right: spacing.regular,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
