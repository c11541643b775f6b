import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export function ConfirmDialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (yes: boolean) => void;
}) {
  const { title, message, confirmLabel, cancelLabel = 'Not now', danger } = question;
  return (
    <Overlay label={title} placement="center" onClose={() => onAnswer(false)}>
      <ScrollView contentContainerStyle={styles.words}>
        <Text variant="title" headingLevel={2}>
          {title}
        </Text>
        <Text muted>{message}</Text>
      </ScrollView>
      <Row wrap style={styles.answers}>
        <Button grow label={cancelLabel} onPress={() => onAnswer(false)} />
        <Button grow kind={danger ? 'danger' : 'main'} label={confirmLabel} onPress={() => onAnswer(true)} />
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xl },
  answers: { padding: space.lg, paddingTop: space.xl },
});
