import type { RecordSummary } from '@lagan/domain/archive/listing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordList } from '../../components/records/RecordList';
import { SearchBox } from '../../components/SearchBox';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../styles/spacing';

interface Props {
  type: 'wreck' | 'route';
  onPick: (record: RecordSummary) => void;
  onClose: () => void;
}

function SearchableRecords({ type, onPick }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <View style={styles.list}>
      <RecordList
        filter={{ types: [type], status: 'any', search }}
        controls={<SearchBox label={t('editor.link.search')} value={search} onChange={setSearch} />}
        emptyAdvice={t('editor.link.emptyAdvice')}
        onOpen={onPick}
      />
    </View>
  );
}

export function RecordPicker(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet isTall title={t(`editor.link.${props.type}`)} onClose={props.onClose}>
      <SearchableRecords {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The list brings its own margins.
  list: { flex: 1, marginHorizontal: -spacing.regular, marginTop: -spacing.medium },
});
