import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { COMMON_FORMATS, tidyFormat, tidyFormats } from '../../domain/formats';
import { LIMITS } from '../../domain/limits';
import { matchKey } from '../../domain/text';
import { formatColor } from '../theme';
import { Button, Chip, FieldFrame, Input, Row, Sheet, type Bound, type Labelled } from './common';

interface Shared extends Labelled {
  /** Offered ahead of the common formats, such as those a person teaches. */
  suggestions?: readonly string[];
  disabled?: boolean;
}

interface PickListProps extends Shared {
  role: 'radio' | 'checkbox';
  chosen: readonly string[];
  onToggle: (format: string, on: boolean) => void;
}

function PickList({ role, chosen, onToggle, suggestions = [], disabled, ...frame }: PickListProps) {
  const [own, setOwn] = useState(chosen);
  const [typed, setTyped] = useState<string | null>(null);
  const chosenKeys = chosen.map(matchKey);
  const offered = disabled ? chosen : tidyFormats([...suggestions, ...COMMON_FORMATS, ...own, ...chosen]);

  const addTyped = () => {
    const format = tidyFormat(typed ?? '');
    setTyped(null);
    if (!format) return;
    setOwn([...own, format]);
    onToggle(format, true);
  };

  return (
    <>
      <FieldFrame {...frame}>
        <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={frame.label}>
          {offered.map((format) => {
            const selected = chosenKeys.includes(matchKey(format));
            return (
              <Chip
                key={format}
                role={role}
                label={format}
                dot={formatColor(format)}
                selected={selected}
                disabled={disabled}
                onPress={() => onToggle(format, !selected)}
              />
            );
          })}
          {!disabled && <Button compact kind="quiet" icon="add" label="Other" onPress={() => setTyped('')} />}
        </Row>
      </FieldFrame>
      <Sheet
        title="Another format"
        visible={typed !== null}
        onClose={() => setTyped(null)}
        footer={<Button kind="main" label="Add format" onPress={addTyped} />}
      >
        <Input
          label="Name of the format"
          placeholder="Aerial hoop"
          value={typed ?? ''}
          maxLength={LIMITS.format}
          onChangeText={setTyped}
          onSubmitEditing={addTyped}
          returnKeyType="done"
        />
      </Sheet>
    </>
  );
}

export function FormatField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Shared) {
  const { field, fieldState } = useController({ control, name });
  const chosen = field.value ? [String(field.value)] : [];
  return (
    <PickList
      role="radio"
      chosen={chosen}
      onToggle={(format) => field.onChange(format)}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormatsField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Shared) {
  const { field, fieldState } = useController({ control, name });
  const chosen: string[] = field.value;
  const toggle = (format: string, on: boolean) =>
    field.onChange(
      on ? tidyFormats([...chosen, format]) : chosen.filter((other) => matchKey(other) !== matchKey(format)),
    );
  return (
    <PickList role="checkbox" chosen={chosen} onToggle={toggle} error={fieldState.error?.message} {...rest} />
  );
}
