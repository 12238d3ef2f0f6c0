import { account } from './account';
import { appLock } from './appLock';
import { calendar } from './calendar';
import { common } from './common';
import { dashboard } from './dashboard';
import { dump } from './dump';
import { hijack } from './hijack';
import { insights } from './insights';
import { legal } from './legal';
import { library } from './library';
import { log } from './log';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { plans } from './plans';
import { profile } from './profile';
import { reminders } from './reminders';
import { restore } from './restore';
import { rituals } from './rituals';
import { safety } from './safety';
import { shell } from './shell';
import { sync } from './sync';
import { today } from './today';
import { triggers } from './triggers';
import { urge } from './urge';
import { walkthrough } from './walkthrough';
import { welcome } from './welcome';

export const en = {
  account,
  appLock,
  calendar,
  common,
  dashboard,
  dump,
  hijack,
  insights,
  legal,
  library,
  log,
  notifications,
  onboarding,
  paywall,
  plans,
  profile,
  reminders,
  restore,
  rituals,
  safety,
  shell,
  sync,
  today,
  triggers,
  urge,
  walkthrough,
  welcome,
};
