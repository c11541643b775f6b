import { hide } from 'expo-splash-screen';
import { StyleSheet, Text, View } from 'react-native';

/** Stands in for the whole app, theme included, in a build that has no server to talk to. */
export function MissingSettings({ names }: { names: string[] }) {
  return (
    <View style={styles.page} onLayout={hide}>
      <Text role="heading" style={styles.heading}>
        This build has no Firebase project
      </Text>
      <Text selectable style={styles.body}>
        Set {names.join(', ')} in .env and build again. See .env.example.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: 12, padding: 24, backgroundColor: 'white' },
  heading: { fontSize: 20, fontWeight: '700', color: 'black' },
  body: { fontSize: 16, color: 'black' },
});
