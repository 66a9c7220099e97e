import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand } from '../../components/Brand';
import { SeaGradient } from '../../components/SeaGradient';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../styles/spacing';
import { BoardPicture, DossierPicture, RecordPicture } from './pictures/cardPictures';
import { MapPicture, ZonePicture } from './pictures/chartPictures';

export const steps = ['welcome', 'map', 'archive', 'dossier', 'zone', 'board'] as const;

const pictures = {
  welcome: <Brand />,
  map: <MapPicture />,
  archive: <RecordPicture />,
  dossier: <DossierPicture />,
  zone: <ZonePicture />,
  board: <BoardPicture />,
};

export function GuideStep({ step }: { step: (typeof steps)[number] }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <>
      <View style={[styles.sea, { paddingTop: insets.top + spacing.large }]}>
        <SeaGradient />
        {pictures[step]}
      </View>
      <ScrollView style={styles.words} contentContainerStyle={styles.wordsContent}>
        <Text role="heading" variant="title">
          {t(`guide.steps.${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`guide.steps.${step}.text`)}</Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, justifyContent: 'center', padding: spacing.large },
  // Room for the longest step, so the shoreline holds still during a swipe. Large text takes more.
  words: { flexGrow: 0, minHeight: sizes.guideWords, maxHeight: '55%' },
  wordsContent: { gap: spacing.small, padding: spacing.large, paddingBottom: 0 },
});
