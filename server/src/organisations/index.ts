import type {Api} from '../http/api';
import type {Services} from '../services';
import {registerMemberRoutes} from './memberRoutes';
import {registerSettingsRoutes} from './settingsRoutes';
import {registerUnitRoutes} from './unitRoutes';

export function registerOrganisations(api: Api, services: Services): void {
  registerSettingsRoutes(api, services);
  registerUnitRoutes(api, services);
  registerMemberRoutes(api, services);
}
