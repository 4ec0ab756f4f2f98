import access from './access.json';
import account from './account.json';
import auth from './auth.json';
import capture from './capture.json';
import chat from './chat.json';
import checkpoints from './checkpoints.json';
import common from './common.json';
import corrections from './corrections.json';
import errors from './errors.json';
import exportTexts from './export.json';
import home from './home.json';
import more from './more.json';
import notes from './notes.json';
import onSite from './onSite.json';
import patrol from './patrol.json';
import records from './records.json';
import reports from './reports.json';
import shifts from './shifts.json';
import startup from './startup.json';
import subscription from './subscription.json';
import sync from './sync.json';
import team from './team.json';

export const es = {
  access,
  account,
  auth,
  capture,
  chat,
  checkpoints,
  common,
  corrections,
  errors,
  export: exportTexts,
  home,
  more,
  notes,
  onSite,
  patrol,
  records,
  reports,
  shifts,
  startup,
  subscription,
  sync,
  team,
};
