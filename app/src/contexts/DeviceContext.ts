import type {Device} from '../device/ports';
import {createRequiredContext} from './requiredContext';

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('device');
