import { common } from './common';
import { conditions } from './conditions';
import { forecast } from './forecast';
import { detail } from './detail';
import { weather } from './weather';
import { history } from './history';
import { alignment } from './alignment';
import { map } from './map';
import { spots } from './spots';
import { transfer } from './transfer';
import { onboarding } from './onboarding';
import { terrain } from './terrain';
import { shadows } from './shadows';
import { diorama } from './diorama';
import { ar } from './ar';
import { outlook } from './outlook';
import { alerts } from './alerts';
import { ask } from './ask';
import { settings } from './settings';
import { paywall } from './paywall';

export const en = {
  common,
  conditions,
  forecast,
  detail,
  weather,
  history,
  alignment,
  map,
  spots,
  transfer,
  onboarding,
  terrain,
  shadows,
  diorama,
  ar,
  outlook,
  alerts,
  ask,
  settings,
  paywall,
};
