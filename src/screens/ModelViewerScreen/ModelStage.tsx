import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useDevice } from '../../contexts/DeviceContext';
import type { ModelHandle } from '../../device/viewers';
import { colors } from '../../styles/colors';
import { CameraControls } from './CameraControls';
import { Curtain } from './Curtain';

interface Props {
  uri: string;
  label: string;
  onRetry: () => void;
}

/** One attempt at showing a downloaded model. */
export function ModelStage({ uri, label, onRetry }: Props) {
  const { t } = useTranslation();
  const { ModelView } = useDevice();
  const model = useRef<ModelHandle>(null);
  const [status, setStatus] = useState<'opening' | 'shown' | 'failed'>('opening');
  const [progress, setProgress] = useState(0);

  if (status === 'failed') {
    return (
      <Curtain>
        <EmptyState
          icon="cube-off-outline"
          title={t('modelViewer.failed')}
          message={t('modelViewer.failedAdvice')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </Curtain>
    );
  }
  return (
    <>
      <View style={styles.stage}>
        <ModelView
          ref={model}
          uri={uri}
          label={label}
          onProgress={setProgress}
          onLoad={() => setStatus('shown')}
          onError={() => setStatus('failed')}
        />
        {status === 'opening' && (
          <Curtain>
            <ProgressBar label={t('modelViewer.opening')} fraction={progress} />
          </Curtain>
        )}
      </View>
      <CameraControls model={model} disabled={status === 'opening'} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.primaryTint },
});
