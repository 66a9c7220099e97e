import { recordSummarySchema, type RecordSummary } from '@lagan/domain/archive/listing';
import { rowTextSchema } from '@lagan/domain/archive/rows';
import type { Source } from '@lagan/domain/archive/sources';
import { z } from 'zod';
import { typedOptionalText } from '../../components/form/typedValues';

// A form's list can hold only objects, so each text is wrapped in one while it is edited.
export const textRowsOf = (texts: string[] = []) => texts.map(text => ({ text }));

export const typedTextRows = z
  .array(z.object({ text: rowTextSchema }))
  .transform(rows => rows.map(row => row.text));

export const typedLinks = z
  .array(z.object({ record: recordSummarySchema }))
  .transform(rows => rows.map(row => row.record.id));

export const linkRowsOf = (linked: RecordSummary[] = []) => linked.map(record => ({ record }));

export const typedSources = z.array(z.object({ label: z.string(), url: typedOptionalText }));

export const sourceRowsOf = (sources: Source[] = []) =>
  sources.map(({ label, url }) => ({ label, url: url ?? '' }));
