import { composeShot } from '@fellglow/core/alignment/composeShot';
import type { Pass } from '@fellglow/core/alignment/passes';
import type { Shot } from '@fellglow/core/alignment/shot';
import { getMaximumMs } from '@fellglow/core/diorama/eclipseContacts';
import { isEclipseInSky } from '@fellglow/core/diorama/skyMoment';
import { frameEclipse } from '@fellglow/core/diorama/view';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SavePlanSheet } from '@/components/alignment/SavePlanSheet';
import { getTerrainNoticeId } from '@/components/terrain/notices';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useSharedTime } from '@/hooks/useSharedTime';
import { joinFacts } from '@/i18n/formatter';
import { useCloudTop } from './hooks/useCloudTop';
import { useDioramaLocation } from './hooks/useDioramaLocation';
import { findComingEclipse, useEclipses, type VisibleEclipse } from './hooks/useEclipses';
import { DioramaPanel, type PanelTab } from './panel/DioramaPanel';
import { useEclipseTexts } from './panel/useEclipseTexts';
import { SceneArea } from './SceneArea';
import type { DioramaSetup } from './setup';

export function DioramaScreen({ initialSetup }: { initialSetup: DioramaSetup }) {
  const [setup] = useState(initialSetup);
  const { timeMs, isNow, setTime } = useSharedTime(setup.timeMs);
  const location = useDioramaLocation(setup.endpoints);
  const { endpoints, sky, panorama, buildings } = location;
  const { terrain } = location.terrain;
  const placeName = usePlaceName(endpoints.photographer);
  const eclipseTexts = useEclipseTexts(endpoints.photographer.zone);
  const cloudTop = useCloudTop(setup.endpoints.photographer, timeMs);
  const moment = useMemo(() => sky.getMoment(timeMs), [sky, timeMs]);

  const isEclipsed = isEclipseInSky(moment);
  const [view, setView] = useState(setup.view);
  const [tab, setTab] = useState<PanelTab>(() => {
    if (setup.search) return 'alignments';
    return isEclipsed ? 'eclipse' : 'time';
  });
  const [isSaving, setIsSaving] = useState(false);

  const eclipses = useEclipses(endpoints.photographer, timeMs, isEclipsed || tab === 'eclipse');
  const comingEclipse = eclipses && findComingEclipse(eclipses, timeMs);
  const activeEclipse =
    comingEclipse && timeMs >= comingEclipse.partial.startMs ? comingEclipse : null;

  const targets = { sun: moment.sun, moon: moment.moon, subject: location.subjectDirection };
  const { azimuthDeg, elevationDeg } = typeof view.aim === 'string' ? targets[view.aim] : view.aim;
  const aim = useMemo(() => ({ azimuthDeg, elevationDeg }), [azimuthDeg, elevationDeg]);
  const shot: Shot = { ...endpoints, timeMs, aim, body: view.body, camera: view.camera };

  const showEclipse = useCallback(
    (eclipse: VisibleEclipse) => {
      setTime(getMaximumMs(eclipse));
      setView((current) => frameEclipse(current, eclipse.visible.sun.azimuthDeg));
    },
    [setTime],
  );
  const showPass = useCallback(
    (pass: Pass) => {
      setTime(pass.bestMs);
      setView((current) => {
        const passShot = composeShot(
          endpoints,
          { ...pass, timeMs: pass.bestMs },
          current.camera,
          terrain,
        );
        return { ...current, aim: passShot.aim, body: passShot.body };
      });
    },
    [setTime, endpoints, terrain],
  );
  const startSaving = useCallback(() => setIsSaving(true), []);

  return (
    <View className="flex-1 bg-page">
      <SceneArea
        {...{ location, view, shot, moment, cloudTop }}
        eclipseSpan={activeEclipse?.partial ?? null}
        updateView={setView}
      />
      <DioramaPanel
        {...{ tab, endpoints, sky, moment, isNow, setTime, panorama, terrain, buildings, eclipses }}
        terrainNoticeId={getTerrainNoticeId(location.terrain, panorama?.hasTerrain ?? true)}
        initialSearch={setup.search}

        onChangeTab={setTab}
        onShowEclipse={showEclipse}
        onShowPass={showPass}
        onSave={startSaving}
      />
      {isSaving && (
        <SavePlanSheet
          shot={shot}
          orbit={view.mode === 'orbit' ? view.orbit : null}
          defaultName={joinFacts(
            activeEclipse ? eclipseTexts.getTitle(activeEclipse) : endpoints.subject?.name,
            placeName,
          )}
          onClose={() => setIsSaving(false)}
        />
      )}
    </View>
  );
}
