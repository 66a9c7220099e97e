import type { DossierItem } from '@lagan/domain/cases/items';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../components/CheckRow';
import { PickerField } from '../../components/form/PickerField';
import { Sheet } from '../../components/Sheet';
import { useCaseItems } from '../../hooks/useCases';
import { useRecordTitle } from '../../hooks/useRecordTitle';

interface Props {
  caseId: string;
  linkedId: string | null;
  onChange: (dossierItemId: string | null) => void;
}

function DossierChoice(props: { item: DossierItem; isChecked: boolean; onPress: () => void }) {
  const { item, ...row } = props;
  return <CheckRow role="radio" label={useRecordTitle(item.recordId)} {...row} />;
}

export function DossierLinkField({ caseId, linkedId, onChange }: Props) {
  const { t } = useTranslation();
  const items = useCaseItems(caseId, 'dossier');
  const linked = items.find(item => item.id === linkedId);
  const linkedTitle = useRecordTitle(linked?.recordId);
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(id: string | null) {
    onChange(id);
    setIsChoosing(false);
  }

  return (
    <>
      <PickerField
        label={t('notes.link')}
        value={linked ? linkedTitle : t('notes.noLink')}
        hint={t('notes.linkHint')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet isTall title={t('notes.link')} onClose={() => setIsChoosing(false)}>
          <CheckRow
            role="radio"
            label={t('notes.noLink')}
            isChecked={!linked}
            onPress={() => choose(null)}
          />
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item }) => (
              <DossierChoice
                item={item}
                isChecked={item === linked}
                onPress={() => choose(item.id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
