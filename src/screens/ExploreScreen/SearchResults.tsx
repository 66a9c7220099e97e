import type { RecordSummary } from '@lagan/domain/archive/listing';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/records/RecordList';
import { useBackButton } from '../../hooks/useBackButton';
import { useTopControlsHeight } from '../../map/useTopControlsHeight';

interface Props {
  search: string;
  onChoose: (record: RecordSummary) => void;
  onClose: () => void;
}

/** Covers the map for as long as the search box holds text. */
export function SearchResults({ search, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const controlsHeight = useTopControlsHeight();
  useBackButton(onClose, useIsFocused());

  return (
    <View style={StyleSheet.absoluteFill}>
      <Page>
        <View style={{ height: controlsHeight }} />
        <RecordList
          filter={{ types: ['wreck'], search }}
          controls={null}
          emptyAdvice={t('archive.emptyAdvice')}
          onOpen={onChoose}
        />
      </Page>
    </View>
  );
}
