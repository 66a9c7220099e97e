import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { PermissionName } from '../device/Permissions';
import { spacing } from '../styles/spacing';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { permissionIcons } from './permissionIcons';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  name: PermissionName;
  onContinue: () => void;
  onDecline: () => void;
}

/** Says why we ask before the system does, since iOS shows its own prompt only once. */
export function PermissionExplanation({ name, onContinue, onDecline }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`permissions.${name}.title`)} onClose={onDecline}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.reason}>
        <IconBadge name={permissionIcons[name]} isLarge />
        <Text align="center">{t(`permissions.${name}.reason`)}</Text>
      </ScrollView>
      <Button label={t('permissions.continue')} onPress={onContinue} />
      <Button variant="quiet" label={t('permissions.notNow')} onPress={onDecline} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { gap: spacing.medium },
});
