import type { Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PermissionExplanation } from '../../components/PermissionExplanation';
import { RoundButton } from '../../components/RoundButton';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { spacing } from '../../styles/spacing';
import { effects } from '../../styles/theme';

export function MyLocation({ onFound }: { onFound: (position: Position) => void }) {
  const { t } = useTranslation();
  const { locator } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const permission = usePermission('location');
  const [isExplaining, setIsExplaining] = useState(false);
  const isRefused = permission.state === 'refused';

  const locate = useAction(() =>
    locator.currentPosition().then(onFound, () => toast(t('explore.location.failed'))),
  );

  async function askAndLocate() {
    setIsExplaining(false);
    if ((await permission.request()) === 'granted') {
      await locate.run();
    }
  }

  async function offerSettings() {
    const wantsSettings = await confirm({
      title: t('explore.location.refusedTitle'),
      message: t('explore.location.refusedAdvice'),
      confirmLabel: t('permissions.openSettings'),
      cancelLabel: t('permissions.notNow'),
    });
    if (wantsSettings) {
      await permission.openSettings();
    }
  }

  const pressWhen = {
    granted: locate.run,
    askable: () => setIsExplaining(true),
    refused: offerSettings,
  };

  // After a refusal it is greyed out but not disabled, as a tap is the way back to Settings.
  return (
    <>
      <RoundButton
        icon={isRefused ? 'crosshairs-off' : 'crosshairs-gps'}
        color={locate.isRunning ? 'primary' : 'text'}
        label={t(isRefused ? 'explore.location.refusedButton' : 'explore.location.button')}
        onPress={pressWhen[permission.state]}
        style={[styles.button, isRefused && effects.disabled]}
      />
      {isExplaining && (
        <PermissionExplanation
          name="location"
          onContinue={askAndLocate}
          onDecline={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', margin: spacing.regular },
});
