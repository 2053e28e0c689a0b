import activities from './activities.json';
import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import native from './native.json';
import progress from './progress.json';
import reporting from './reporting.json';
import settings from './settings.json';
import sync from './sync.json';

export default {
  activities,
  auth,
  common,
  errors,
  native,
  progress,
  reporting,
  settings,
  sync,
};
