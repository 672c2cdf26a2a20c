import account from './account.json';
import admin from './admin.json';
import alerts from './alerts.json';
import builder from './builder.json';
import camera from './camera.json';
import common from './common.json';
import deliveries from './deliveries.json';
import forms from './forms.json';
import home from './home.json';
import language from './language.json';
import outbox from './outbox.json';
import profile from './profile.json';
import rules from './rules.json';
import submissions from './submissions.json';
import trends from './trends.json';

export const en = {
  account,
  admin,
  alerts,
  builder,
  camera,
  common,
  deliveries,
  forms,
  home,
  language,
  outbox,
  profile,
  rules,
  submissions,
  trends,
};
