import type {Api} from '../http/api';
import type {Services} from '../services';
import {registerAuthRoutes} from './authRoutes';
import {registerInviteRoutes} from './invites/routes';
import {registerMeRoutes} from './meRoutes';

export function registerAccounts(api: Api, services: Services): void {
  registerAuthRoutes(api, services);
  registerMeRoutes(api, services);
  registerInviteRoutes(api, services);
}
