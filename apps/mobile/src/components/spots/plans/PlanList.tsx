import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarExport } from '@/components/alignment/useCalendarExport';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { IconButton } from '@/components/ui/IconButton';
import { placeOfPlan } from '@/db/plans';
import { getPlanShot } from '@/db/planShot';
import type { Plan } from '@/db/schema/plans';
import { useNowMs } from '@/hooks/useNow';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useDeletePlan, usePlans } from '@/hooks/usePlans';
import { links } from '@/utils/links';
import { ListPlaceholder } from '../list/ListPlaceholder';
import { createListEntry } from '../list/listQuery';
import { MenuSheet } from '../list/MenuSheet';
import { SearchableList } from '../list/SearchableList';
import { PlanRow } from './PlanRow';

/** `plans` are sorted by time. Upcoming ones come first, then past ones from the most recent. */
function createPlanEntries(plans: Plan[], nowMs: number) {
  const upcomingPlans = plans.filter(({ dateTime }) => dateTime >= nowMs);
  const pastPlans = plans.filter(({ dateTime }) => dateTime < nowMs).reverse();
  return [...upcomingPlans, ...pastPlans].map((plan) =>
    createListEntry(plan, {
      name: plan.name,
      otherTexts: [plan.photographerName, plan.subjectName, plan.note],
      position: placeOfPlan(plan),
    }),
  );
}

function PlanMenu({ plan, onClose }: { plan: Plan; onClose(): void }) {
  const { t } = useTranslation(['spots', 'alignment']);
  const location = usePlaceName(placeOfPlan(plan));
  const exportCalendar = useCalendarExport();
  const deletePlan = useDeletePlan();
  return (
    <MenuSheet
      title={plan.name}
      onClose={onClose}
      items={[
        { label: t('plans.open'), glyph: Box, onPress: () => router.push(links.plan(plan.id)) },
        {
          label: t('plans.renameOrEdit'),
          glyph: Pencil,
          onPress: () => router.push(links.planEdit(plan.id)),
        },
        {
          label: t('alignment:calendar.title'),
          glyph: CalendarPlus,
          keepsOpen: true,
          onPress: () =>
            exportCalendar.mutate(
              { title: plan.name, location, shots: [getPlanShot(plan)] },
              { onSuccess: onClose },
            ),
        },
        {
          label: t('plans.delete'),
          glyph: Trash,
          tone: 'red',
          onPress: () => deletePlan.mutate(plan),
        },
      ]}
    />
  );
}

export function PlanList() {
  const { t } = useTranslation('spots');
  const { data: plans, isPending, error } = usePlans();
  const nowMs = useNowMs();
  const [menuPlan, setMenuPlan] = useState<Plan | null>(null);
  const entries = useMemo(() => createPlanEntries(plans ?? [], nowMs), [plans, nowMs]);
  if (error) throw error;

  const findAction = { label: t('plans.find'), onPress: () => router.push(links.alignment()) };
  if (entries.length === 0) {
    return (
      <ListPlaceholder isLoading={isPending} scene="milkyWay">
        <EmptyCard
          glyph={Camera}
          accent="blue"
          title={t('plans.empty')}
          text={t('plans.emptyHint')}
          actions={[
            { ...findAction, glyph: Crosshair },
            { label: t('plans.frame'), glyph: Box, onPress: () => router.push(links.diorama()) },
          ]}
        />
      </ListPlaceholder>
    );
  }
  return (
    <>
      <SearchableList
        title={t('plans.title')}
        searchLabel={t('plans.search')}
        entries={entries}
        defaultOrder="upcoming"
        actions={<IconButton filled glyph={Plus} {...findAction} />}
        renderRow={(plan) => (
          <PlanRow plan={plan} isPast={plan.dateTime < nowMs} onOpenMenu={setMenuPlan} />
        )}
      />
      {menuPlan && <PlanMenu plan={menuPlan} onClose={() => setMenuPlan(null)} />}
    </>
  );
}
