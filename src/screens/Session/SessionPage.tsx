import { memo, type ReactElement } from 'react';
import { Pane } from '../../components/Pane';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { frame } from '../../styles/frame.styles';
import { LeaderboardPage } from './LeaderboardPage';
import { RaceControlPage } from './RaceControlPage';
import { TrackPage } from './TrackPage';

const PAGES = { leaderboard: LeaderboardPage, track: TrackPage, 'race-control': RaceControlPage };
export type PageName = keyof typeof PAGES;

interface Props {
  name: PageName;
  visible?: boolean;
  /** In a pager its tab carries the page's test id. */
  testID?: string;
}

export const SessionPage = memo(function SessionPage({
  name,
  visible = true,
  testID = `page-${name}`,
}: Props): ReactElement {
  const Page = PAGES[name];
  const painted = useAfterPaint();
  const comesFirst = visible && name !== 'race-control';
  return (
    <Pane testID={testID} visible={visible} style={frame.fill}>
      {(comesFirst || painted) && <Page />}
    </Pane>
  );
});
