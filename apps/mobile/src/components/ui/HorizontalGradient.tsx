import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';

/** Fills its parent with at least two evenly spaced picture `colours`, from left to right. */
export function HorizontalGradient({ colours }: { colours: string[] }) {
  const { paint } = useTheme();
  const [first, second, ...rest] = colours.map((colour) => paint(colour));
  return (
    <LinearGradient
      colors={[first, second, ...rest]}
      start={[0, 0]}
      end={[1, 0]}
      style={StyleSheet.absoluteFill}
    />
  );
}
