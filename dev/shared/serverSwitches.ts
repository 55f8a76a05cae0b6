import type { ScenarioId } from './scenarios';

export const DEV_SERVER_PORT = 8787;

export const FAULTS = ['none', 'delay', '503', 'empty'] as const;
export type Fault = (typeof FAULTS)[number];

export interface ServerSwitches {
  scenario: ScenarioId;
  fault: Fault;
  /** Added to the real time. */
  clockOffsetMs: number;
}

export const DEFAULT_SERVER_SWITCHES: ServerSwitches = {
  scenario: 'default',
  fault: 'none',
  clockOffsetMs: 0,
};

/** The switches travel in the address, so that each app or test has its own, map tiles included. */
export function switchesPath({ scenario, fault, clockOffsetMs }: ServerSwitches): string {
  return `/with/${scenario}/${fault}/${clockOffsetMs}`;
}
