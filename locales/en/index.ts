import { activity } from './activity';
import { alerts } from './alerts';
import { backup } from './backup';
import { common } from './common';
import { health } from './health';
import { hearing } from './hearing';
import { home } from './home';
import { onboarding } from './onboarding';
import { patterns } from './patterns';
import { premium } from './premium';
import { rules } from './rules';
import { schedule } from './schedule';
import { settings } from './settings';

export const en = {
  activity,
  alerts,
  backup,
  common,
  health,
  hearing,
  home,
  onboarding,
  patterns,
  premium,
  rules,
  schedule,
  settings,
};
