import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { locale } from './locale';
import type { DateTimePickerProps } from './types';

function systemProps({ mode, value, timeZone, minimumDate, maximumDate }: DateTimePickerProps) {
  return { mode, value, timeZoneName: timeZone, minimumDate, maximumDate };
}

/** Opened once: the library's component would reset the dialog whenever its parent renders. */
function AndroidDialog(props: DateTimePickerProps) {
  const { mode } = props;
  const pick = useEffectEvent((value: Date) => props.onPick(value));
  const dismiss = useEffectEvent(() => props.onDismiss());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...systemProps(props),
      is24Hour: locale.uses24HourClock(),
      onValueChange: (_event, value) => pick(value),
      onDismiss: () => dismiss(),
      onError: (error) => {
        console.warn(error);
        dismiss();
      },
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** The iOS picker is a bare view that reports every turn of a wheel, so it gets a sheet and a Done. */
function IosSheet(props: DateTimePickerProps) {
  const [value, setValue] = useState(props.value);
  const { colors, dark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const dismiss = () => props.onDismiss();
  return (
    <Modal transparent animationType="fade" onRequestClose={dismiss}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]} onAccessibilityEscape={dismiss}>
        <Pressable style={styles.fill} accessible={false} onPress={dismiss} />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
          <View style={styles.bar}>
            <Button contentStyle={styles.button} onPress={dismiss}>
              Cancel
            </Button>
            <Text role="heading" variant="titleMedium" style={styles.title}>
              {props.title}
            </Text>
            <Button contentStyle={styles.button} onPress={() => props.onPick(value)}>
              Done
            </Button>
          </View>
          <SystemPicker
            {...systemProps(props)}
            value={value}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, picked) => setValue(picked)}
          />
        </View>
      </View>
    </Modal>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { alignItems: 'center', borderTopLeftRadius: 8, borderTopRightRadius: 8 },
  bar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: 44 },
});
