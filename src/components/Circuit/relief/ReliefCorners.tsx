import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cornerName, type Corner } from '../../../../timing/circuit/layout';
import { palette } from '../../../styles/tokens';
import { BADGE_RADIUS } from '../../../utils/map/cornerBadges';
import { Figure } from '../../Figure';
import { Sprite } from '../Sprite';
import { Tether } from '../Tether';
import type { ReliefDirector } from './ReliefDirector';

interface Props {
  corners: readonly Corner[];
  director: ReliefDirector;
}

/** The corner numbers are views over the scene, which keeps their text sharp and upright. */
export const ReliefCorners = memo(function ReliefCorners({ corners, director }: Props): ReactElement[] {
  return corners.map(cornerName).map((name) => (
    <Fragment key={name}>
      <Tether ref={director.badgeTethers.refOf(name)} colour={palette.ash} />
      <Sprite
        ref={director.badgeSprites.refOf(name)}
        testID={`corner-${name}`}
        width={2 * BADGE_RADIUS + (name.length > 2 ? 6 : 1)}
        height={2 * BADGE_RADIUS + 1}
        restless
        style={styles.badge}
      >
        <Figure bold tone="ash" allowFontScaling={false} style={styles.number}>
          {name}
        </Figure>
      </Sprite>
    </Fragment>
  ));
});

const styles = StyleSheet.create({
  badge: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2 * BADGE_RADIUS,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
  },
  number: { fontSize: 10 },
});
