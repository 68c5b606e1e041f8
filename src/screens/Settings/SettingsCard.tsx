import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Words } from '../../components/Words';
import { frame } from '../../styles/frame.styles';
import { settings } from '../../styles/settings.styles';

interface Props {
  icon: GlyphName;
  title: string;
  hint: string;
  testID?: string;
  children: ReactNode;
}

export function SettingsCard({ icon, title, hint, testID, children }: Props): ReactElement {
  return (
    <Card testID={testID} style={settings.card}>
      <View style={settings.heading}>
        <View style={settings.tile}>
          <Glyph name={icon} tone="lime" />
        </View>
        <View style={frame.fill}>
          <Words role="heading" size="body" bold>
            {title}
          </Words>
          <Words tone="ash">{hint}</Words>
        </View>
      </View>
      {children}
    </Card>
  );
}
