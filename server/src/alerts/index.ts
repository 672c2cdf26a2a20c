import type {Api} from '../http/api';
import {withWholePool, type Services} from '../services';
import {createAlertWork} from './background';
import {registerAlertRoutes} from './routes/alerts';
import {registerChannelRoutes} from './routes/channels';
import {registerDeliveryRoutes} from './routes/deliveries';
import {registerHeldRoute} from './routes/held';
import {registerRuleRoutes} from './routes/rules';

export function registerAlerts(api: Api, services: Services): void {
  const sending = createAlertWork(withWholePool(services));
  api.addHook('onClose', () => sending.stop());

  registerRuleRoutes(api, services);
  registerAlertRoutes(api, services);
  registerDeliveryRoutes(api, services, sending.wake);
  registerChannelRoutes(api, services);
  registerHeldRoute(api, services);
}
