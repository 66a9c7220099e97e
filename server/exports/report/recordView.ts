import {
  recordPeriod,
  summaryOf,
  type ArchiveRecord,
  type ExpeditionRecord,
  type TradeRecord,
  type WreckRecord,
} from '@lagan/domain/archive/record';
import { countryName } from '@lagan/domain/countries';
import { formatNumber } from '@lagan/domain/numbers';
import { formatPosition } from '@lagan/domain/positions';
import { formatPeriod, formatYear } from '@lagan/domain/years';
import { describeAccuracy } from '../words';

/** A text or a list, by label. The report leaves out what is empty. */
type Facts = Record<string, string | string[]>;

const typeNames = { wreck: 'Wreck', expedition: 'Expedition', trade: 'Trade', route: 'Route' };

const year = (value: number | null) => (value === null ? '' : formatYear(value));
const measure = (value: number | null, unit = '') =>
  value === null ? '' : formatNumber(value) + unit;

function wreckFacts(wreck: WreckRecord): Facts {
  const { position } = summaryOf(wreck);
  return {
    Position: position ? formatPosition(position) : '',
    Accuracy: describeAccuracy(wreck),
    Depth: measure(wreck.depthM, ' m'),
    Vessel: wreck.vesselType,
    Built: year(wreck.builtYear),
    Lost: year(wreck.lostYear),
    Cause: wreck.cause,
    Length: measure(wreck.lengthM, ' m'),
    Tonnage: measure(wreck.tonnage),
    History: wreck.history,
  };
}

function expeditionFacts({ team, objectives, technology, chronology }: ExpeditionRecord): Facts {
  return {
    Team: team.map(({ name, role }) => (role ? `${name}, ${role}` : name)),
    Objectives: objectives,
    Technology: technology,
    Chronology: chronology.map(({ date, event }) => `${date}: ${event}`),
  };
}

function tradeFacts(trade: TradeRecord): Facts {
  return {
    Cargoes: trade.cargoes,
    Ports: trade.ports.map(port => `${port.name}: ${formatPosition(port)}`),
    Narrative: trade.narrative,
    Context: trade.context,
    Curiosities: trade.curiosities,
  };
}

function factsOf(record: ArchiveRecord): Facts {
  switch (record.type) {
    case 'wreck':
      return wreckFacts(record);
    case 'expedition':
      return expeditionFacts(record);
    case 'trade':
      return tradeFacts(record);
    case 'route':
      return { Period: record.period, Points: record.points.map(formatPosition) };
  }
}

export function recordView(record: ArchiveRecord) {
  const period = recordPeriod(record);
  return {
    type: typeNames[record.type],
    country: countryName(record.countryCode),
    period: period && formatPeriod(period),
    summary: record.summary,
    facts: Object.entries(factsOf(record))
      .filter(([, value]) => value.length > 0)
      .map(([label, value]) =>
        Array.isArray(value) ? { label, rows: value } : { label, text: value },
      ),
    sources: 'sources' in record ? record.sources : [],
  };
}
