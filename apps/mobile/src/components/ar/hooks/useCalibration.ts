import {
  adjustCorrection,
  ZERO_OFFSET,
  type AimOffset,
} from '@fellglow/core/ar/orientation/aimOffset';
import { DEFAULT_PHONE_FOCAL_MM, scalePhoneFocalMm } from '@fellglow/core/ar/overlay/viewport';
import { useRef, useState } from 'react';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

export interface Calibration {
  /** Not stored: a compass error depends on the surroundings. */
  correction: AimOffset;
  phoneFocalMm: number;
  isAimCorrected: boolean;
  offsetAim(offset: AimOffset): void;
  /** Changes `phoneFocalMm` on screen only, until `saveFocalLength` is called. */
  scaleFocalLength(scale: number): void;
  saveFocalLength(): void;
  reset(): void;
}

export function useCalibration(): Calibration {
  const storedFocalMm = useSetting('cameraFocalMm') ?? DEFAULT_PHONE_FOCAL_MM;
  const updateSettings = useUpdateSettings();
  const [correction, setCorrection] = useState(ZERO_OFFSET);
  const [phoneFocalMm, setPhoneFocalMm] = useState(storedFocalMm);
  // Gesture events can arrive faster than renders, so the handlers read this instead of the state.
  const latestFocalMm = useRef(storedFocalMm);

  function changeFocalLength(focalMm: number) {
    latestFocalMm.current = focalMm;
    setPhoneFocalMm(focalMm);
  }

  return {
    correction,
    phoneFocalMm,
    isAimCorrected: correction !== ZERO_OFFSET,
    offsetAim: (offset) => setCorrection((current) => adjustCorrection(current, offset)),
    scaleFocalLength: (scale) => changeFocalLength(scalePhoneFocalMm(latestFocalMm.current, scale)),
    saveFocalLength: () => updateSettings({ cameraFocalMm: latestFocalMm.current }),
    reset() {
      setCorrection(ZERO_OFFSET);
      changeFocalLength(DEFAULT_PHONE_FOCAL_MM);
      updateSettings({ cameraFocalMm: null });
    },
  };
}
