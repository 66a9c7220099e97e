import { addingToDossier } from '@lagan/domain/cases/intents';
import { dossierItemIdOf } from '@lagan/domain/cases/items';
import { countryName } from '@lagan/domain/countries';
import { formatPeriod } from '@lagan/domain/years';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { LinkRow } from '../../components/LinkRow';
import { Pill, PillRow } from '../../components/Pill';
import { recordIcons } from '../../components/records/recordIcons';
import { useAction } from '../../hooks/useAction';
import { useCaseActions } from '../../hooks/useCaseActions';
import { useCaseContents } from '../../hooks/useCases';
import { useAppNavigation } from '../../navigation/routes';
import type { Pin } from '../../services/pins/indexedPage';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';

export function WreckRow({ pin, caseId }: { pin: Pin; caseId: string }) {
  const { id, title, period, countryCode } = pin;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { save } = useCaseActions();
  const adding = useAction(() => save(addingToDossier(caseId, id)));
  const isInDossier = useCaseContents(caseId)?.find(dossierItemIdOf(caseId, id)) !== undefined;

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <LinkRow
          title={title}
          detail={period ? formatPeriod(period) : countryName(countryCode)}
          picture={<IconBadge name={recordIcons.wreck} />}
          endIcon={null}
          onPress={() => navigation.push('RecordDetail', { recordId: id })}
        >
          {isInDossier && (
            <PillRow>
              <Pill tone="success" icon="check" label={t('dossier.duplicate')} />
            </PillRow>
          )}
        </LinkRow>
      </View>
      {!isInDossier && (
        <IconButton
          icon="folder-plus-outline"
          color="primary"
          label={t('zones.wrecks.add', { title })}
          onPress={adding.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.medium,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  link: { flex: 1 },
});
