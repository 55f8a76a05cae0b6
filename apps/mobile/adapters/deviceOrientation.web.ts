import { convertBrowserAngles } from '@fellglow/core/ar/orientation/deviceFrames';
import type { OrientationSource } from '@/services/orientation';

/** A device without a compass fires only the relative event, whose north is arbitrary. */
const EVENT_TYPES = ['deviceorientationabsolute', 'deviceorientation'] as const;

export const deviceOrientation: OrientationSource = {
  subscribe(onReading) {
    let hasCompass = false;

    function handleEvent({ alpha, beta, gamma, absolute }: DeviceOrientationEvent) {
      if (alpha === null || beta === null || gamma === null) return;
      if (hasCompass && !absolute) return;
      hasCompass = absolute;
      onReading({
        attitude: convertBrowserAngles({ alpha, beta, gamma }),
        north: absolute ? 'magnetic' : 'arbitrary',
        fieldMicrotesla: null,
      });
    }

    for (const type of EVENT_TYPES) window.addEventListener(type, handleEvent);
    return () => {
      for (const type of EVENT_TYPES) window.removeEventListener(type, handleEvent);
    };
  },
};
