import type {Api} from '../http/api';
import type {Services} from '../services';

export function registerLive(_api: Api, _services: Services): void {}
