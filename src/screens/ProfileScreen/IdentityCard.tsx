import type { User } from '@lagan/domain/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Pill, PillRow } from '../../components/Pill';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/spacing';

export function IdentityCard({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconBadge name="account" isLarge />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {user.email}
        </Text>
        <PillRow>
          <Pill label={t(user.isCurator ? 'profile.curator' : 'profile.researcher')} />
          {!user.emailVerified && <Pill tone="caution" label={t('profile.unverified')} />}
        </PillRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.regular, padding: spacing.regular },
  texts: { flex: 1, gap: spacing.tiny },
});
