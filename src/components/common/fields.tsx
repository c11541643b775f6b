import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Chips, type Option } from './choices';
import { FieldFrame, Input, type InputProps, type Labelled } from './Input';
import { SwitchRow, type ToggleProps } from './rows';

/** Ties a control to one value of a react-hook-form form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<Values, Output> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

type ChipsFieldProps = Labelled & { options: readonly Option<unknown>[]; disabled?: boolean };

export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  disabled,
  ...frame
}: Bound<Values, Output> & ChipsFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...frame}>
      <Chips
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Bound<Values, Output> & Omit<ToggleProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...row} />;
}
