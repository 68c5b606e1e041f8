import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { miniSectorLooks } from '../../../styles/leaderboard.styles';
import { useTable } from './tableContext';

const Segment = memo(function Segment({ letter }: { letter: string }): ReactElement {
  return <View style={miniSectorLooks[letter]} />;
});

/** One sector's segments. A better one is taller as well as of another colour. */
export const MiniSectors = memo(function MiniSectors({ letters }: { letters: string }): ReactElement {
  const { styles } = useTable();
  return (
    <View style={styles.miniSectors}>
      {[...letters].map((letter, index) => (
        <Segment key={index} letter={letter} />
      ))}
    </View>
  );
});
