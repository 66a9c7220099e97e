import { countryName } from '@lagan/domain/countries';
import { formatPeriod } from '@lagan/domain/years';
import { useMemo } from 'react';
import { CardList } from '../../components/CardList';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';
import type { Pin } from '../../services/pins/indexedPage';

interface Props {
  pins: Pin[];
  onOpen: (recordId: string) => void;
}

function sortedByTitle(pins: Pin[]): Pin[] {
  const { compare } = new Intl.Collator('en');
  return [...pins].sort((one, other) => compare(one.title, other.title));
}

export function SharedSpotList({ pins, onOpen }: Props) {
  const sorted = useMemo(() => sortedByTitle(pins), [pins]);

  return (
    <CardList
      data={sorted}
      keyExtractor={pin => pin.id}
      renderItem={({ item: { id, title, period, countryCode } }) => (
        <LinkRow
          title={title}
          detail={period ? formatPeriod(period) : countryName(countryCode)}
          picture={<IconBadge name="anchor" />}
          onPress={() => onOpen(id)}
        />
      )}
    />
  );
}
