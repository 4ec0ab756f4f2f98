import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size }: IconTileProps) {
  const { tones, sizes } = useTheme();
  const width = size ?? sizes.tile;
  const backgroundColor = tones[tone].background;
  return (
    <View style={[styles.tile, { width, height: width, borderRadius: width / 4, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(width * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
