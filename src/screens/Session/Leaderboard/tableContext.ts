import { createContext, use } from 'react';
import type { TableStyles } from '../../../styles/leaderboard.styles';
import type { RowFacts, RowFactsReader } from './rowFacts';
import type { Speech } from './rowSentence';
import type { TableLayout } from './tableLayout';

/** What every cell shares. It changes with the pane's size or the language, never with the timing. */
export interface Table extends Speech {
  layout: TableLayout;
  styles: TableStyles;
  factsAt: RowFactsReader;
  sentenceOf: (facts: RowFacts) => string;
  onPressRow: (car: string) => void;
}

export const TableContext = createContext<Table | null>(null);

export const useTable = (): Table => use(TableContext)!;
