import {defineRoute} from '../http/route.js';
import {registerDeviceSchema} from '../schemas/device.js';
import {registerDevice} from '../services/accounts/devices.js';

export const deviceRoutes = [
  defineRoute(
    {
      operationId: 'registerDevice',
      summary: "Register the device that receives this session's pushes",
      method: 'post',
      path: '/devices',
      access: 'member',
      body: registerDeviceSchema,
    },
    ({context, caller, body}) => registerDevice(context, caller, body),
  ),
];
