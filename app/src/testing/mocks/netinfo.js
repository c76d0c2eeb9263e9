/* eslint-env jest */
import { device, listen } from '../device';

export default {
  configure: jest.fn(),
  addEventListener: call => {
    const report = () => call({ isConnected: device.isOnline });
    report();
    return listen('connection', report);
  },
  refresh: async () => device.setOnline(device.isOnline),
};
