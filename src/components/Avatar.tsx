import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

/** The first code point of the first and of the last word of `name`. */
function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return initials
    .filter((_, index) => index === 0 || index === initials.length - 1)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40, tone = 'accent' }: AvatarProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text
        variant="action"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.375, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
