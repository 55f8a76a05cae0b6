import { listPlans } from '@/db/plans';
import { getPlanShot } from '@/db/planShot';
import { links } from '@/utils/links';
import { getAlignmentResultsLink, getDioramaLink, getStandingLinesLink } from '@/utils/shotParams';
import { DEMO_PLACE } from '../../../dev/shared/demoRegion';
import { SAMPLE_PLANS } from '../../../dev/shared/samplePlans';

const SHOT = getPlanShot(SAMPLE_PLANS[0]);
const MOON_QUERY = {
  body: 'moon',
  dateFrom: '2027-11-01',
  dateTo: '2027-11-05',
  phaseMin: 0,
  phaseMax: 1,
  trend: 'any',
  light: 'any',
};
const EASTERN_SKY = { azMin: 60, azMax: 130, elMin: 3, elMax: 8 };

export const RESULTS_LINK = getAlignmentResultsLink({
  ...SHOT,
  query: { ...MOON_QUERY, ...EASTERN_SKY },
});
const STANDING_LINK = getStandingLinesLink({
  subject: SHOT.subject,
  eyeHeightM: 1.7,
  query: MOON_QUERY,
  placement: 'onTop',
  maxDistanceM: 30_000,
});

/** `route` is a file in `app/`. `content` is a text or label that appears once its data is in. */
export const ROUTE_CASES = [
  { route: 'index', link: '/', content: /\d+ photo points?/ },
  { route: '(tabs)/map/index', link: links.map, content: /^Sunset · 18:1\d/ },
  { route: '(tabs)/map/place', link: links.spotDetail(DEMO_PLACE), content: 'First light' },
  { route: '(tabs)/conditions', link: links.conditions(), content: 'Best chance' },
  { route: '(tabs)/ask', link: links.ask, content: /what is the risk\?$/ },
  { route: '(tabs)/spots', link: links.spots('outlook'), content: /^(Go|Maybe)$/ },
  { route: '(tabs)/spots', link: links.spots('spots'), content: 'North Ridge' },
  { route: '(tabs)/spots', link: links.spots('plans'), content: 'Moon on Blanca Peak' },
  { route: '+not-found', link: '/nowhere', content: 'This trail leads nowhere' },
  { route: 'alerts/edit', link: links.alertEdit(), content: 'North Ridge' },
  { route: 'alerts/index', link: links.alerts, content: 'Let Fellglow watch the sky' },
  { route: 'alignment/index', link: links.alignment(), content: 'Blanca Peak' },
  { route: 'alignment/results', link: RESULTS_LINK, content: /Nov 2027/ },
  { route: 'alignment/standing', link: STANDING_LINK, content: /Nov · Moon/ },
  { route: 'ar', link: links.ar(), content: /First sun \d\d:\d\d/ },
  {
    route: 'condition/[condition]',
    link: links.conditionDetail(DEMO_PLACE, 'afterglow'),
    content: 'Did it happen?',
  },
  {
    route: 'condition/[condition]',
    link: links.conditionDetail(DEMO_PLACE, 'cloudInversion'),
    content: /Cloud top between/,
  },
  {
    route: 'condition/[condition]',
    link: links.conditionDetail(DEMO_PLACE, 'milkyWay'),
    content: /ECMWF/,
  },
  { route: 'diorama', link: links.diorama(), content: /^In (sun|shade)/ },
  { route: 'diorama', link: getDioramaLink(SHOT), content: /^600\smm$/ },
  { route: 'history', link: links.history, content: 'Hit rate by condition' },
  { route: 'horizon', link: links.horizon(), content: /^Sun .* \d\d:\d\d · / },
  { route: 'paywall', link: links.paywall, content: /per year|a year/ },
  {
    route: 'plan-edit',
    link: async ({ db }) => links.planEdit((await listPlans(db))[0].id),
    content: 'North Ridge · Blanca Peak',
  },
  { route: 'settings/credits', link: links.credits, content: 'GeoNames' },
  { route: 'settings/index', link: links.settings, content: 'Deutsch' },
  { route: 'settings/licences', link: links.licences, content: 'MIT' },
  { route: 'settings/privacy', link: links.privacy, content: /system backup/ },
  { route: 'shadows', link: links.shadows(), content: 'Sun on the spot' },
  { route: 'spot-edit', link: links.spotEdit(DEMO_PLACE), content: '266°' },
  { route: 'weather', link: links.rawWeather(), content: /^16:00 · / },
];
