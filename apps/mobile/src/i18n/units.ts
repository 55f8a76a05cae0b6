import type { UnitSystem } from '@fellglow/core/api/ai';

export interface Unit {
  symbol: string;
  fromMetric(value: number): number;
  toMetric(value: number): number;
}

function unit(symbol: string, perMetric = 1, offset = 0): Unit {
  return {
    symbol,
    fromMetric: (value) => value * perMetric + offset,
    toMetric: (value) => (value - offset) / perMetric,
  };
}

const metric = {
  height: unit('m'),
  distance: unit('km'),
  temperature: unit('°C'),
  temperatureChange: unit('°C'),
  speed: unit('m/s'),
  rain: unit('mm'),
  snow: unit('cm'),
};

export const UNITS: Record<UnitSystem, typeof metric> = {
  metric,
  imperial: {
    height: unit('ft', 1 / 0.3048),
    distance: unit('mi', 1 / 1.609344),
    temperature: unit('°F', 1.8, 32),
    temperatureChange: unit('°F', 1.8),
    speed: unit('mph', 1 / 0.44704),
    rain: unit('in', 1 / 25.4),
    snow: unit('in', 1 / 2.54),
  },
};
