import type { LatLon } from '@fellglow/core/geo/place';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Settings } from '@/db/schema/settings';
import type { PlanDraft } from '@/db/schema/plans';
import type { Spot } from '@/db/schema/spots';
import type { Permission } from '@/services/position';
import { DEMO_PLACE } from '../shared/demoRegion';
import { DEV_SERVER_PORT, type ServerSwitches } from '../shared/serverSwitches';
import { switchStorage } from './switchStorage';

/** Written into the app once, before its first screen, in place of onboarding. */
export interface Seed {
  settings?: Partial<Settings>;
  spots?: 'sample' | (Pick<Spot, 'name' | 'lat' | 'lon'> & Partial<Spot>)[];
  plans?: 'sample' | PlanDraft[];
  history?: 'sample';
}

/** What the dev panel and the browser tests can change about the stand-ins. */
export interface Switches extends ServerSwitches {
  serverPort: number;
  position: LatLon | 'device' | 'denied';
  /** Where the camera points, from true north; `none` is a phone without motion sensors. */
  orientation: { azimuthDeg: number; elevationDeg: number; rollDeg: number } | 'device' | 'none';
  /** `dated` follows the trial's start and the clock; the others force a status. */
  entitlement: 'dated' | 'trial' | 'active' | 'expired';
  trialStartMs: number | null;
  store: 'sells' | 'cancels' | 'fails' | 'unreachable' | 'hasPurchase';
  ownKeyAi: 'answers' | 'rejectsKey' | 'unreachable';
  notifications: Permission | 'device';
  seed: Seed | null;
  showsPanel: boolean;
}

const DEFAULT_SWITCHES: Switches = {
  scenario: 'default',
  fault: 'none',
  clockOffsetMs: 0,
  serverPort: DEV_SERVER_PORT,
  position: { lat: DEMO_PLACE.lat, lon: DEMO_PLACE.lon },
  orientation: 'device',
  entitlement: 'dated',
  trialStartMs: null,
  store: 'sells',
  ownKeyAi: 'answers',
  notifications: 'device',
  seed: null,
  showsPanel: true,
};

export const useSwitches = create<Switches>()(
  persist(() => DEFAULT_SWITCHES, {
    name: 'fellglow-dev',
    storage: createJSONStorage(() => switchStorage),
  }),
);
