import { rowTextSchema } from '@lagan/domain/archive/rows';
import { z } from 'zod';

// A form's list can hold only objects, so each text is wrapped in one while it is edited.
export const textRowsOf = (texts: string[] = []) => texts.map(text => ({ text }));

export const typedTextRows = z
  .array(z.object({ text: rowTextSchema }))
  .transform(rows => rows.map(row => row.text));
