import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
  /** A value that ends `message`, emphasized on its own line. */
  value?: string;
}

/** The heading of a short form. It is compact, so that the fields stay above the keyboard. */
export function FormIntro({ icon, title, message, value }: FormIntroProps) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} />
        <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
      </View>
      <View accessible>
        <Text tone="secondary">{message}</Text>
        {value ? <Text variant="bodyStrong">{value}</Text> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  intro: { gap: spacing.md, marginVertical: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
