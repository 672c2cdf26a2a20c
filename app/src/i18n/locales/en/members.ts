import admin from './admin.json';
import alerts from './alerts.json';
import builder from './builder.json';
import checks from './checks.json';
import deliveries from './deliveries.json';
import forms from './forms.json';
import home from './home.json';
import profile from './profile.json';
import rules from './rules.json';
import submissions from './submissions.json';
import tasks from './tasks.json';
import trends from './trends.json';

export const enMembers = {
  admin,
  alerts,
  builder,
  checks,
  deliveries,
  forms,
  home,
  profile,
  rules,
  submissions,
  tasks,
  trends,
};
