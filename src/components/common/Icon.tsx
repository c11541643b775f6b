import { View } from 'react-native';
import { useTheme } from '../../theme';
import { icons, type IconName } from './icons';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  weight?: 'regular' | 'bold' | 'fill' | 'duotone';
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, color, weight }: Props) {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors.muted} weight={weight} />
    </View>
  );
}
