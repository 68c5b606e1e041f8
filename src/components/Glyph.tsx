import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { palette, type Tone } from '../styles/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  testID?: string;
}

/** A decorative icon: the control or text beside it carries the meaning. */
export function Glyph({ name, size = 22, tone = 'chalk', testID }: Props): ReactElement {
  return <Ionicons aria-hidden testID={testID} name={name} size={size} color={palette[tone]} />;
}
