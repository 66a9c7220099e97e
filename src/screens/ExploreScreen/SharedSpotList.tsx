import { countryName } from '@lagan/domain/countries';
import { formatPeriod } from '@lagan/domain/years';
import { useMemo } from 'react';
import { CardList } from '../../components/CardList';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';
import { recordIcons } from '../../components/records/recordIcons';
import type { MapRecord } from '../../services/pins/features';

interface Props {
  records: MapRecord[];
  onOpen: (recordId: string) => void;
}

function sortedByTitle(records: MapRecord[]): MapRecord[] {
  const { compare } = new Intl.Collator('en');
  return [...records].sort((one, other) => compare(one.title, other.title));
}

export function SharedSpotList({ records, onOpen }: Props) {
  const sorted = useMemo(() => sortedByTitle(records), [records]);

  return (
    <CardList
      data={sorted}
      keyExtractor={record => record.id}
      renderItem={({ item: { id, type, title, period, countryCode } }) => (
        <LinkRow
          title={title}
          detail={period ? formatPeriod(period) : countryName(countryCode)}
          picture={<IconBadge name={recordIcons[type]} />}
          onPress={() => onOpen(id)}
        />
      )}
    />
  );
}
