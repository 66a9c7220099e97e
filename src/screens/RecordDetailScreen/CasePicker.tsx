import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { itemIcons } from '../../components/cases/itemIcons';
import { FailureNotice } from '../../components/FailureNotice';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { useCaseList } from '../../hooks/useCases';
import { describeCase } from '../../i18n/describeCase';
import { spacing } from '../../styles/spacing';
import { NewCaseInPlace } from './NewCaseInPlace';
import { useAddToDossier } from './useAddToDossier';

export function CasePicker({ recordId, onAdded }: { recordId: string; onAdded: () => void }) {
  const { t } = useTranslation();
  const cases = useCaseList('active');
  const { adding, isDuplicate, addToNewCase } = useAddToDossier(recordId, onAdded);

  return (
    <>
      {isDuplicate && <Notice tone="caution" message={t('dossier.duplicate')} />}
      <FailureNotice error={adding.error} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cases}>
        {cases.map(item => (
          <LinkRow
            key={item.id}
            picture={<IconBadge name={itemIcons.case} />}
            title={item.title}
            detail={describeCase(t, item)}
            endIcon="plus"
            onPress={() => adding.run(item)}
          />
        ))}
      </ScrollView>
      <NewCaseInPlace startsOpen={cases.length === 0} onCreate={addToNewCase} />
    </>
  );
}

const styles = StyleSheet.create({
  cases: { gap: spacing.small },
});
