import { View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';

const TICKS_PCT = [20, 40, 60, 80];

interface Band {
  confLow: number;
  confHigh: number;
}

export function bandAccent({ confLow, confHigh }: Band): AccentName {
  const middlePct = (confLow + confHigh) / 2;
  return middlePct >= 60 ? 'green' : middlePct >= 35 ? 'amber' : 'earth';
}

/** A confidence band on a 0–100 % track. The figures always stand beside it as text. */
export function BandBar({ confLow, confHigh, className = '' }: Band & { className?: string }) {
  const { fill, soft, text } = useTheme().colours[bandAccent({ confLow, confHigh })];
  return (
    <View aria-hidden className={`h-3.5 justify-center ${className}`}>
      <View className="h-2 overflow-hidden rounded-full bg-track">
        <View className="h-full" style={{ width: `${confLow}%`, backgroundColor: soft }} />
        {TICKS_PCT.map((tickPct) => (
          <View
            key={tickPct}
            className="absolute h-full w-px bg-card"
            style={{ left: `${tickPct}%` }}
          />
        ))}
      </View>
      <View
        className="absolute h-3.5 justify-center border-x-2"
        style={{ left: `${confLow}%`, width: `${confHigh - confLow}%`, borderColor: text }}
      >
        <View className="h-2" style={{ backgroundColor: fill }} />
      </View>
    </View>
  );
}
