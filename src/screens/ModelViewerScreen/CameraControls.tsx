import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PageFooter } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import type { ModelHandle } from '../../device/viewers';
import { spacing } from '../../styles/spacing';

const roundButtons = [
  { move: 'zoomOut', icon: 'minus' },
  { move: 'zoomIn', icon: 'plus' },
  { move: 'rotate', icon: 'rotate-360' },
] as const;

interface Props {
  model: RefObject<ModelHandle | null>;
  disabled: boolean;
}

export function CameraControls({ model, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <PageFooter>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('modelViewer.gestures')}
      </Text>
      <View style={styles.buttons}>
        {roundButtons.map(({ move, icon }) => (
          <RoundButton
            key={move}
            icon={icon}
            label={t(`modelViewer.${move}`)}
            disabled={disabled}
            onPress={() => model.current?.[move]()}
          />
        ))}
        <Button
          variant="outlined"
          icon="restore"
          label={t('modelViewer.reset')}
          disabled={disabled}
          onPress={() => model.current?.reset()}
        />
      </View>
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.medium,
  },
});
