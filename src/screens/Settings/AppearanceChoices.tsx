import { StyleSheet, View } from 'react-native';
import { Icon, Row, Segmented, Text, Touch } from '../../components/common';
import { preferencesChanged, selectPreferences, useAppDispatch, useAppSelector } from '../../store';
import { accentNamed, accentNames, accents, radius, space, useTheme } from '../../theme';

const MODES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceChoices() {
  const { appearance, accent } = useAppSelector(selectPreferences);
  const dispatch = useAppDispatch();
  const { colors, dark } = useTheme();
  return (
    <>
      <Segmented
        label="Theme"
        options={MODES}
        value={appearance}
        onChange={(mode) => dispatch(preferencesChanged({ appearance: mode }))}
      />
      <Row role="radiogroup" aria-label="Accent" align="flex-start">
        {accentNames.map((name) => {
          const selected = name === accentNamed(accent);
          const [, backgroundColor] = accents[name][dark ? 'dark' : 'light'].gradient;
          return (
            <Touch
              key={name}
              role="radio"
              aria-checked={selected}
              onPress={() => dispatch(preferencesChanged({ accent: name }))}
              style={styles.choice}
            >
              <View style={[styles.swatch, { backgroundColor }]}>
                {selected && <Icon name="check" weight="bold" color={colors.onGradient} />}
              </View>
              <Text variant="caption" center muted={!selected} style={styles.name}>
                {name}
              </Text>
            </Touch>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, gap: space.xs },
  swatch: { height: 40, borderRadius: radius, alignItems: 'center', justifyContent: 'center' },
  name: { textTransform: 'capitalize' },
});
