import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { table } from '../styles/standings.styles';
import { Words } from './Words';

interface Props {
  lead: string;
  columns: [caption: string, style: TextStyle][];
}

/** Heads a list of `EntrantLine`s. Each of those is read out whole, so screen readers skip this. */
export function ColumnCaptions({ lead, columns }: Props): ReactElement {
  return (
    <View aria-hidden style={table.captions}>
      {[[lead, table.names] as const, ...columns].map(([caption, style]) => (
        <Words key={caption} size="caption" tone="ash" caps style={style}>
          {caption}
        </Words>
      ))}
    </View>
  );
}
