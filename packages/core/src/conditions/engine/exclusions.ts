import type { GateCode, InputCode } from '../codes';
import type { Impossible, Unavailable } from '../prediction';

export function reportImpossible(gate: GateCode): Impossible {
  return { reason: 'impossible', gate };
}

export function reportUnavailable(input: InputCode): Unavailable {
  return { reason: 'unavailable', input };
}
