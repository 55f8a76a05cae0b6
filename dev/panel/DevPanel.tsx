import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { clearForecasts } from '@/forecast/forecastRows';
import { useNowMs } from '@/hooks/useNow';
import { useRuntime } from '@/runtime/context';
import { DEMO_PLACE } from '../shared/demoRegion';
import { SCENARIO_IDS, SCENARIOS, type ScenarioId } from '../shared/scenarios';
import { FAULTS } from '../shared/serverSwitches';
import { seedSpots } from '../standIns/seed';
import { useSwitches } from '../standIns/switches';
import { NotifierSection } from './NotifierSection';
import { SwitchChoices } from './SwitchChoices';

const DEMO_POSITION = { lat: DEMO_PLACE.lat, lon: DEMO_PLACE.lon };
const ORIENTATIONS = [95, 180, 255].map((azimuthDeg) => ({
  azimuthDeg,
  elevationDeg: 10,
  rollDeg: 0,
}));

export function DevPanel() {
  const runtime = useRuntime();
  const nowMs = useNowMs();
  const clockOffsetMs = useSwitches((switches) => switches.clockOffsetMs);

  function setClockOffset(offsetMs: number) {
    useSwitches.setState(({ trialStartMs }) => ({
      clockOffsetMs: offsetMs,
      // The trial moves with the clock, so that a scenario months ahead does not expire it.
      trialStartMs: trialStartMs && trialStartMs + offsetMs - clockOffsetMs,
    }));
    void runtime.queryClient.invalidateQueries();
  }

  async function showScenario(scenarioId: ScenarioId) {
    const { place, now } = SCENARIOS[scenarioId];
    setClockOffset(now ? clockOffsetMs + Date.parse(now) - nowMs : 0);
    await clearForecasts(runtime);
    await runtime.settings.update({ selectedPlace: place });
  }

  async function addSampleSpots() {
    await seedSpots(runtime, 'sample');
    await runtime.queryClient.invalidateQueries();
  }

  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label="Add sample spots" onPress={addSampleSpots} />
        <Chip label="Clear forecast cache" onPress={() => clearForecasts(runtime)} />
        <Chip
          label="Trial started 15 days ago"
          onPress={() =>
            useSwitches.setState({ entitlement: 'dated', trialStartMs: nowMs - 15 * DAY_MS })
          }
        />
        <Chip
          label="Restart trial"
          onPress={() => useSwitches.setState({ entitlement: 'dated', trialStartMs: nowMs })}
        />
      </View>
      <SwitchChoices
        title="Weather scenario"
        name="scenario"
        values={SCENARIO_IDS}
        onChange={showScenario}
      />
      <SwitchChoices
        title="Server fault"
        name="fault"
        values={FAULTS}
        onChange={() => runtime.queryClient.invalidateQueries()}
      />
      <View>
        <SectionHeader title="Clock" aside={new Date(nowMs).toUTCString()} />
        <View className="flex-row flex-wrap gap-x-2">
          <Chip label="Real time" onPress={() => setClockOffset(0)} />
          <Chip label="+1 hour" onPress={() => setClockOffset(clockOffsetMs + HOUR_MS)} />
          <Chip label="+1 day" onPress={() => setClockOffset(clockOffsetMs + DAY_MS)} />
        </View>
      </View>
      <SwitchChoices
        title="Position"
        name="position"
        values={[DEMO_POSITION, 'device', 'denied']}
      />
      <SwitchChoices
        title="Orientation (azimuth, elevation, roll)"
        name="orientation"
        values={['device', 'none', ...ORIENTATIONS]}
      />
      <SwitchChoices
        title="Entitlement"
        name="entitlement"
        values={['dated', 'trial', 'active', 'expired']}
      />
      <SwitchChoices
        title="App store"
        name="store"
        values={['sells', 'hasPurchase', 'cancels', 'fails', 'unreachable']}
      />
      <SwitchChoices
        title="Own-key AI"
        name="ownKeyAi"
        values={['answers', 'rejectsKey', 'unreachable']}
      />
      <SwitchChoices
        title="Notification permission"
        name="notifications"
        values={['device', 'granted', 'denied', 'undetermined']}
      />
      <NotifierSection />
    </View>
  );
}
