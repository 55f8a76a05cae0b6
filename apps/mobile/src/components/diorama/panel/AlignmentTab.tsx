import type { Pass } from '@fellglow/core/alignment/passes';
import { createSubjectBox } from '@fellglow/core/alignment/placement';
import { ANY_MOON } from '@fellglow/core/alignment/query';
import {
  getSubjectSight,
  type AlignmentSearch,
  type Endpoints,
} from '@fellglow/core/alignment/shot';
import type { Body } from '@fellglow/core/sky/bodies';
import type { Direction } from '@fellglow/core/sky/direction';
import { localDateOf } from '@fellglow/core/time/zoned';
import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Moon from 'lucide-react-native/icons/moon';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { createMonthRange } from '@/components/alignment/form/initialValues';
import { useAlignmentResults } from '@/components/alignment/useAlignmentResults';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useNowMs } from '@/hooks/useNow';
import type { SharedTime } from '@/hooks/useSharedTime';
import { links } from '@/utils/links';
import { getAlignmentFormLink, getAlignmentResultsLink } from '@/utils/shotParams';
import { PassStepper } from './PassStepper';
import { TabMessage, TabSkeleton } from './TabStates';

const SEARCH_MONTH_COUNT = 12;

interface SearchPromptProps {
  endpoints: Endpoints;
  onSearch(search: AlignmentSearch | null): void;
}

function SearchPrompt({ endpoints, onSearch }: SearchPromptProps) {
  const { t } = useTranslation(['diorama', 'alignment', 'common']);
  const today = localDateOf(useNowMs(), endpoints.photographer.zone);
  const sight = getSubjectSight(endpoints);

  function createSearch(body: Body, subjectTop: Direction): AlignmentSearch {
    const dates = createMonthRange(today, SEARCH_MONTH_COUNT);
    const query = { body, ...dates, ...ANY_MOON, ...createSubjectBox(subjectTop, 'onTop') };
    return { ...endpoints, query, placement: 'onTop' };
  }

  if (!sight) {
    const openFinder = () => router.push(links.alignment(endpoints.photographer));
    return (
      <TabMessage glyph={Crosshair} text={t('alignments.noSubject')}>
        <Button
          kind="outlined"
          label={t('alignment:title')}
          className="grow"
          onPress={openFinder}
        />
      </TabMessage>
    );
  }
  return (
    <TabMessage glyph={Crosshair} text={t('alignments.prompt')}>
      <Button
        kind="outlined"
        glyph={Moon}
        label={t('common:moon')}
        className="flex-1"
        onPress={() => onSearch(createSearch('moon', sight))}
      />
      <Button
        kind="outlined"
        glyph={Sun}
        label={t('common:sun')}
        className="flex-1"
        onPress={() => onSearch(createSearch('sun', sight))}
      />
      <IconButton
        glyph={SlidersHorizontal}
        label={t('alignment:title')}
        onPress={() => router.push(getAlignmentFormLink(createSearch('moon', sight)))}
      />
    </TabMessage>
  );
}

interface AlignmentTabProps extends SearchPromptProps {
  search: AlignmentSearch | null;
  time: SharedTime;
  onShow(pass: Pass): void;
}

export function AlignmentTab({ endpoints, search, time, onSearch, onShow }: AlignmentTabProps) {
  const { t } = useTranslation(['diorama', 'alignment']);
  const results = useAlignmentResults(search);
  const clearSearch = () => onSearch(null);
  if (!search) return <SearchPrompt endpoints={endpoints} onSearch={onSearch} />;
  if (!results) return <TabSkeleton />;
  if (results.passes.length === 0) {
    const openNearestMiss = () => router.push(getAlignmentResultsLink(search));
    return (
      <TabMessage glyph={Crosshair} text={t('alignments.none')}>
        <Button
          kind="outlined"
          label={t('alignments.clear')}
          className="grow"
          onPress={clearSearch}
        />
        <Button
          kind="outlined"
          label={t('alignment:miss.title')}
          className="grow"
          onPress={openNearestMiss}
        />
      </TabMessage>
    );
  }
  return (
    <PassStepper
      passes={results.passes}
      photographer={endpoints.photographer}
      time={time}
      onShow={onShow}
      onClear={clearSearch}
    />
  );
}
