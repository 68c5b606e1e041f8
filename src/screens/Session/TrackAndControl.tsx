import type { ReactElement } from 'react';
import { View } from 'react-native';
import { frame } from '../../styles/frame.styles';
import { SessionPage } from './SessionPage';

/** The track over race control, or beside it when `across`. */
export function TrackAndControl({ across }: { across: boolean }): ReactElement {
  return (
    <View style={[frame.fill, across && frame.row]}>
      <View style={across ? frame.narrowTrack : frame.double}>
        <SessionPage name="track" />
      </View>
      <View style={[frame.fill, across ? frame.ruleLeft : frame.ruleTop]}>
        <SessionPage name="race-control" />
      </View>
    </View>
  );
}
