import {
  getFocusedRouteNameFromRoute,
  type Route,
} from '@react-navigation/native';
import type {RouteName, TabParams} from './routes';

type Section = keyof TabParams | 'Tasks' | 'Trends' | 'Admin';

const SECTIONS: Record<string, Section> = {
  Home: 'Home',
  NewForm: 'NewForm',
  Submissions: 'Submissions',
  Alerts: 'Alerts',
  Outbox: 'Home',
  FillForm: 'NewForm',
  Submission: 'Submissions',
  Tasks: 'Tasks',
  Task: 'Tasks',
  Trends: 'Trends',
  Admin: 'Admin',
  Units: 'Admin',
  Unit: 'Admin',
  Members: 'Admin',
  Member: 'Admin',
  Forms: 'Admin',
  FormBuilder: 'Admin',
  AlertRules: 'Admin',
  AlertRule: 'Admin',
  Deliveries: 'Admin',
} satisfies Partial<Record<RouteName | keyof TabParams, Section>>;

/** The menu item that a screen belongs under. */
export function sectionOf(route: Route<string>): Section | undefined {
  return SECTIONS[getFocusedRouteNameFromRoute(route) ?? route.name];
}
