import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderBand } from '../../components/HeaderBand';
import { Loading } from '../../components/Loading';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import type { ScreenProps } from '../../navigation/routes';
import { Curtain } from './Curtain';
import { ModelStage } from './ModelStage';
import { useModelFile } from './useModelFile';

export function ModelViewerScreen({ route }: ScreenProps<'ModelViewer'>) {
  const { title, modelFileId } = route.params;
  const { t } = useTranslation();
  const { file, attempt, openAgain } = useModelFile(modelFileId);

  return (
    <Page>
      <HeaderBand title={title} subtitle={t('modelViewer.subtitle')} />
      <View style={styles.body}>
        {file.uri ? (
          <ModelStage
            key={attempt}
            uri={file.uri}
            label={t('modelViewer.modelOf', { title })}
            onRetry={openAgain}
          />
        ) : (
          <Curtain>
            {file.error ? (
              <Loading error={file.error} onRetry={file.retry} />
            ) : (
              <ProgressBar label={t('modelViewer.downloading')} fraction={file.progress} />
            )}
          </Curtain>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
