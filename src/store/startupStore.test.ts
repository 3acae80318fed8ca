import { setImmediate as waitForMacrotask } from 'node:timers/promises';

import { createStartupStore } from './startupStore';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

test('a launch that fails to read a table starts no scan', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createFakeServices();
  await services.openDatabase();
  services.databaseFile.client.run('DROP TABLE ringtone_clips');

  const startup = createStartupStore(services);
  await new Promise((resolve) => startup.subscribe(resolve));
  await waitForMacrotask();

  expect(startup.getState().result.status).toBe('failed');
  expect(services.mediaLibrary.scanCount).toBe(0);
});
