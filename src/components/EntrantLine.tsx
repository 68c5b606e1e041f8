import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StandingKind } from '../../timing/results/model';
import { season } from '../styles/season.styles';
import { table } from '../styles/standings.styles';
import { Figure } from './Figure';
import { Glyph } from './Glyph';
import { RankPlate } from './RankPlate';
import { TeamStripe } from './TeamStripe';
import { Words } from './Words';

interface Props {
  rank: number | null;
  /** Places gained; negative when lost. */
  movement?: number | null;
  colour: string;
  name: string;
  /** A driver's surname stands out; a team's name is bold throughout. */
  kind: StandingKind;
  detail?: string;
  /** Shown after the detail. */
  marks?: ReactNode;
  /** Draws a bar under the name, from 0 to 1. */
  share?: number;
  /** The figures on the right. */
  children: ReactNode;
}

export function ShareBar({ share, colour }: { share: number; colour: string }): ReactElement {
  return (
    <View style={table.barTrack}>
      <View style={[table.bar, { width: `${Math.max(0, share) * 100}%`, backgroundColor: colour }]} />
    </View>
  );
}

/** A driver or a team in a table of results. */
export function EntrantLine(props: Props): ReactElement {
  const { rank, movement, colour, name, kind, detail, marks, share, children } = props;
  const surnameAt = kind === 'driver' ? name.indexOf(' ') + 1 : 0;
  return (
    <View style={table.line}>
      <View style={table.place}>
        <RankPlate rank={rank} filled={rank === 1} testID="rank" />
        {!!movement && (
          <View testID="movement" style={table.movement}>
            <Glyph name={movement > 0 ? 'caret-up' : 'caret-down'} size={12} tone={movement > 0 ? 'sky' : 'ash'} />
            <Figure size="caption" tone={movement > 0 ? 'sky' : 'ash'}>
              {Math.abs(movement)}
            </Figure>
          </View>
        )}
      </View>
      <TeamStripe colour={colour} />
      <View style={table.names}>
        <Words bold testID="name">
          <Words style={table.firstName}>{name.slice(0, surnameAt)}</Words>
          {name.slice(surnameAt)}
        </Words>
        <View style={table.facts}>
          {!!detail && (
            <Words size="caption" tone="ash" style={season.shrink}>
              {detail}
            </Words>
          )}
          {marks}
        </View>
        {share !== undefined && <ShareBar share={share} colour={colour} />}
      </View>
      {children}
    </View>
  );
}
