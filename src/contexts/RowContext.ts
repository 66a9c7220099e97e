import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

/** Names a row of a form, such as "Port 2", where other rows have the same fields. */
export const RowContext = createContext<string | null>(null);

/** What a screen reader calls a control: its label, and its row if it needs telling apart. */
export function useLabelInRow(label: string): string {
  const { t } = useTranslation();
  const row = useContext(RowContext);
  return row === null ? label : t('editor.rows.control', { label, row });
}
