import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An announced inline error. Draws nothing without a `message`. */
export function ErrorText({ message }: { message: string | null | undefined }) {
  useAnnouncement(message ?? undefined);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle-outline" size={16} tone="danger" />
      </View>
      <Text role="alert" variant="secondary" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
