import type {Api} from '../http/api';
import type {Services} from '../services';
import {createAlertWork} from './background';
import {registerAlertRoutes} from './routes/alerts';
import {registerChannelRoutes} from './routes/channels';
import {registerDeliveryRoutes} from './routes/deliveries';
import {registerRuleRoutes} from './routes/rules';

export function registerAlerts(api: Api, services: Services): void {
  const work = createAlertWork(services);
  api.addHook('onReady', async () => work.start());
  api.addHook('onClose', () => work.stop());

  registerRuleRoutes(api, services);
  registerAlertRoutes(api, services);
  registerDeliveryRoutes(api, services, work.wake);
  registerChannelRoutes(api, services);
}
