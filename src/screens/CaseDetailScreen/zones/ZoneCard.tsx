import type { Zone } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { PendingPill } from '../../../components/cases/PendingPill';
import { MenuButton } from '../../../components/MenuRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { ZoneMap } from '../../../components/zones/ZoneMap';
import { ZoneTiles } from '../../../components/zones/ZoneTiles';
import { useItemMenu } from '../../../hooks/useItemMenu';
import { useZoneWrecks } from '../../../hooks/useZoneWrecks';
import { useAppNavigation } from '../../../navigation/routes';
import { colors } from '../../../styles/colors';
import { radius, sizes, spacing } from '../../../styles/spacing';
import { FirstWrecks } from './FirstWrecks';

export function ZoneCard({ zone, isPending }: { zone: Zone; isPending: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { edit, remove } = useItemMenu(zone);
  const wrecks = useZoneWrecks(zone);
  const open = () => navigation.navigate('ZoneDetail', { caseId: zone.caseId, itemId: zone.id });

  return (
    <View style={styles.card}>
      <Pressable accessible={false} onPress={open}>
        <ZoneMap zone={zone} wrecks={wrecks} />
      </Pressable>
      <View style={styles.header}>
        <Touchable onPress={open} style={styles.link}>
          <Text variant="headingSmall" numberOfLines={2} style={styles.name}>
            {zone.name}
          </Text>
          <Pill label={t(`zones.kinds.${zone.kind}`)} />
          {isPending && <PendingPill />}
        </Touchable>
        <MenuButton title={zone.name} actions={[edit, remove]} />
      </View>
      <View style={styles.body}>
        <ZoneTiles zone={zone} wrecks={wrecks} isOnCard />
        {wrecks && <FirstWrecks wrecks={wrecks} onSeeAll={open} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.medium },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.medium,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  body: { paddingHorizontal: spacing.medium, paddingBottom: spacing.medium },
});
