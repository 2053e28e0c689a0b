import activities from './activities.json';
import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import exchange from './exchange.json';
import imports from './imports.json';
import map from './map.json';
import monitor from './monitor.json';
import onboarding from './onboarding.json';
import projects from './projects.json';
import reports from './reports.json';
import settings from './settings.json';
import shell from './shell.json';
import teams from './teams.json';
import templates from './templates.json';

export default {
  activities,
  auth,
  common,
  errors,
  exchange,
  imports,
  map,
  monitor,
  onboarding,
  projects,
  reports,
  settings,
  shell,
  teams,
  templates,
};
