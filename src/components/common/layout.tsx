import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Column({ gap = 'md', grow, align, style, ...rest }: ColumnProps) {
  const spacing = gap === 'none' ? 0 : space[gap];
  return <View style={[{ gap: spacing, alignItems: align }, grow && { flex: 1 }, style]} {...rest} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...rest }: RowProps) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    />
  );
}
