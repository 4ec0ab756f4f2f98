import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { Tone } from '../../styles/theme';

interface NoteBlockProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  text: string;
}

/** A handover note or the standing instructions, inside a card. */
export function NoteBlock({ icon, tone, title, caption, text }: NoteBlockProps) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={32} />
        <View style={styles.titles}>
          <Text role="heading" variant="labelStrong">
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      <Text selectable>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  block: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
