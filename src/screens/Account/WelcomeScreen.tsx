import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Column, Explainer, Row, Text } from '../../components/common';
import { Mark } from '../../components/Mark';
import type { ScreenProps } from '../../routes';
import { space } from '../../theme';
import { WelcomePicture } from './WelcomePicture';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const roomy = useWindowDimensions().height >= 800;
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.story}>
        <Row gap="md">
          <Mark size={48} />
          <Text variant="title">Understudy</Text>
        </Row>
        {roomy && <WelcomePicture />}
        <Text variant="display" headingLevel={1}>
          Your class, covered by{' '}
          <Text variant="display" tone="accent">
            someone you trust
          </Text>
        </Text>
        <Column gap="lg">
          <Explainer icon="feed" title="Ask once" body="Only the instructors in your own groups see it." />
          <Explainer
            icon="calendarCheck"
            title="The first to claim has it"
            body="It goes on their calendar, with reminders."
          />
          <Explainer
            icon="key"
            title="Hand over the room"
            body="Door code, music and regulars, offline too."
          />
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        <Button kind="main" label="Create account" onPress={() => navigation.navigate('SignUp')} />
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  story: { flexGrow: 1, justifyContent: 'center', gap: space.xl, padding: space.xl },
  actions: { padding: space.xl, paddingTop: space.sm },
});
