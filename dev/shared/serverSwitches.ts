export const DEV_SERVER_PORT = 8787;

export const FAULTS = ['none', 'delay', '503', 'empty'] as const;
export type Fault = (typeof FAULTS)[number];

export interface ServerSwitches {
  /** `default`, `greyWeek` or the id of a condition. */
  scenario: string;
  fault: Fault;
  /** Added to the real time. */
  clockOffsetMs: number;
}

/** The switches travel in the address, so that each app or test has its own, map tiles included. */
export function switchesPath({ scenario, fault, clockOffsetMs }: ServerSwitches): string {
  return `/with/${scenario}/${fault}/${clockOffsetMs}`;
}
