import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import type { Tone } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';
import { Text } from './Text';

interface PositionTileProps {
  /** The checkpoint's index in the patrol order. It is shown from 1. */
  index: number;
  tone?: Tone;
}

export function PositionTile({ index, tone = 'patrol' }: PositionTileProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="action" tone={tone} isTabular maxFontSizeMultiplier={1.3}>
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
  },
}));
