import { createContext, use } from 'react';
import type { SessionType } from '../../../../timing/model/calendar';
import type { Wording } from '../../../i18n/wording';
import type { TableStyles } from '../../../styles/leaderboard.styles';
import type { TableLayout } from './tableLayout';
import type { TFunction } from 'i18next';

/** What every cell shares. It changes with the pane's size or the language, never with the timing. */
export interface Table {
  type: SessionType;
  racing: boolean;
  layout: TableLayout;
  styles: TableStyles;
  t: TFunction<'leaderboard'>;
  wording: Wording;
}

export const TableContext = createContext<Table | null>(null);

export const useTable = (): Table => use(TableContext)!;
