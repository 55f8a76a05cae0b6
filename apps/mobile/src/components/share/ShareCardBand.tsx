import type { Prediction } from '@fellglow/core/conditions/prediction';
import { View } from 'react-native';
import { withAlpha } from '@/theme/colour';
import { SHARE_CARD_COLOURS } from '@/theme/evidenceColours';

type ShareCardBandProps = Pick<Prediction, 'confLow' | 'confHigh'> & { scale: number };

export function ShareCardBand({ confLow, confHigh, scale }: ShareCardBandProps) {
  const { accent, track } = SHARE_CARD_COLOURS;
  const height = 8 * scale;
  return (
    <View className="flex-1 justify-center" style={{ height: 14 * scale }}>
      <View className="overflow-hidden rounded-full" style={{ height, backgroundColor: track }}>
        <View style={{ height, width: `${confLow}%`, backgroundColor: withAlpha(accent, 0.3) }} />
      </View>
      <View
        className="absolute inset-y-0 justify-center"
        style={{
          left: `${confLow}%`,
          width: `${confHigh - confLow}%`,
          borderColor: accent,
          borderLeftWidth: 2 * scale,
          borderRightWidth: 2 * scale,
        }}
      >
        <View style={{ height, backgroundColor: accent }} />
      </View>
    </View>
  );
}
