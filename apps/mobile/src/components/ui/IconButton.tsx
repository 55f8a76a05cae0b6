import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const SURFACES = {
  outlined: 'rounded-xl border border-outline',
  plain: '',
  floating: 'rounded-full border border-outline bg-card',
  art: 'rounded-xl border border-edge bg-glass',
};

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'frameClassName'> {
  glyph: Glyph;
  /** `floating` is the round button over a map; `art` sits on a painted sky. */
  kind?: keyof typeof SURFACES;
  /** Fills the button: for a mode that is on, or the main action. */
  filled?: boolean;
}

export function IconButton({
  glyph,
  kind = 'outlined',
  filled,
  className = '',
  ...rest
}: IconButtonProps) {
  const { colours } = useTheme();
  return (
    <Touchable
      frameClassName={`h-11 w-11 ${className}`}
      className={`items-center justify-center ${SURFACES[kind]}`}
      style={[
        kind === 'floating' && shadowStyle('floating', colours.shadow),
        filled && { backgroundColor: colours.green.fill, borderColor: colours.green.fill },
      ]}
      {...rest}
    >
      <Icon
        glyph={glyph}
        size={20}
        tone={kind === 'art' ? 'art' : kind === 'floating' ? 'ink' : 'quiet'}
        colour={filled ? colours.green.on : undefined}
      />
    </Touchable>
  );
}
