import type { Calibration } from '@fellglow/core/conditions/prediction';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/runtime/context';
import { getCalibrationQuery } from './calibration';

const NO_CALIBRATION: Calibration = {};

/** Empty until it has loaded. The result keeps its identity until a shift changes. */
export function useCalibration(): Calibration {
  return useQuery(getCalibrationQuery(useRuntime())).data ?? NO_CALIBRATION;
}
