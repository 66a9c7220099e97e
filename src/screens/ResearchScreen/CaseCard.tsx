import type { Case } from '@lagan/domain/cases/items';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemIcons } from '../../components/cases/itemIcons';
import { PendingPill } from '../../components/cases/PendingPill';
import { IconBadge } from '../../components/IconBadge';
import { MenuRow } from '../../components/MenuRow';
import { useCaseMenu } from '../../hooks/useCaseMenu';
import { describeCase } from '../../i18n/describeCase';
import { useAppNavigation } from '../../navigation/routes';
import { SwipeActions } from './SwipeActions';

export function CaseCard({ item, isPending }: { item: Case; isPending: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { edit, changeStatus, remove } = useCaseMenu(item);
  // The finger that ends a swipe, or the tap that closes it, must not also open the case.
  const [isSwiped, setIsSwiped] = useState(false);

  function open() {
    if (!isSwiped) {
      navigation.navigate('CaseDetail', { caseId: item.id });
    }
  }

  return (
    <SwipeActions actions={[changeStatus, remove]} isSwiped={isSwiped} onSwipedChange={setIsSwiped}>
      <MenuRow
        picture={<IconBadge name={itemIcons.case} />}
        title={item.title}
        detail={describeCase(t, item)}
        actions={[edit, changeStatus, remove]}
        onPress={open}
      >
        {isPending && <PendingPill />}
      </MenuRow>
    </SwipeActions>
  );
}
