import type { Zone } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { recordIcons } from '../../components/records/recordIcons';
import { IndexNotice } from '../../components/zones/IndexNotice';
import { ZoneMap } from '../../components/zones/ZoneMap';
import { ZoneTiles } from '../../components/zones/ZoneTiles';
import { useZoneWrecks, type FoundWrecks } from '../../hooks/useZoneWrecks';
import type { Pin } from '../../services/pins/indexedPage';
import { spacing } from '../../styles/spacing';
import { WreckRow } from './WreckRow';

const SCREENS_RENDERED = 5;

/** Unlike CardList, VirtualizedList needs no array, so an ocean of wrecks opens as fast as a bay. */
export function WreckList({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const wrecks = useZoneWrecks(zone);

  return (
    <VirtualizedList<Pin>
      data={wrecks}
      getItemCount={(found: FoundWrecks | null) => found?.count ?? 0}
      getItem={(found: FoundWrecks, index) => found.pinAt(index)}
      keyExtractor={pin => pin.id}
      renderItem={({ item }) => <WreckRow pin={item} caseId={zone.caseId} />}
      windowSize={SCREENS_RENDERED}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.summary}>
          <ZoneMap zone={zone} wrecks={wrecks} />
          <ZoneTiles zone={zone} wrecks={wrecks} />
          <IndexNotice />
        </View>
      }
      ListEmptyComponent={
        wrecks?.isComplete ? (
          <EmptyState
            icon={recordIcons.wreck}
            {...t('zones.wrecks.none', { returnObjects: true })}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.regular },
  summary: { gap: spacing.medium },
});
