import { randomUUID } from 'node:crypto';
import { buildMeal } from '@weektide/core/test/builders';
import { createImage } from '@weektide/server/test/images';
import axios from 'axios';
import { uploadQueuedPhotos } from '@/features/photos/uploadQueuedPhotos';
import { createSessionManager } from '@/services/session/sessionManager';
import { createTestPhone } from '../testPhone';

const PHOTO = new Blob([await createImage().jpeg().toBuffer()]);
let phoneCount = 0;

/**
 * Runs the app's session, store, sync and photo upload for `email`. It plays the load balancer too:
 * each request goes to `getInstanceUrl()`, with the phone's own address in `X-Forwarded-For`.
 */
export function createSimulatedPhone({ email, inbox, getInstanceUrl }) {
  const clientAddress = `192.0.2.${++phoneCount}`;
  const device = createTestPhone({
    httpAdapter(config) {
      config.headers.set('X-Forwarded-For', clientAddress);
      return axios.getAdapter('http')({ ...config, baseURL: getInstanceUrl() });
    },
  });
  const { services } = device;
  services.photoFiles.appendToForm = async (form, fieldName) => form.append(fieldName, PHOTO);
  const manager = createSessionManager(services);
  const getSession = () => manager.state.getState().session;

  function logMeal(fields) {
    const payload = buildMeal({ name: randomUUID(), ...fields });
    getSession().database.writeRecords([{ type: 'meal', id: randomUUID(), payload }]);
    return payload;
  }

  return {
    email,
    device,
    manager,
    getSession,
    logMeal,
    logPhotoMeal() {
      const photoKey = randomUUID();
      services.photoFiles.enqueue(getSession().storageKey, photoKey);
      return logMeal({ photoKey });
    },
    listMealNames: () =>
      device
        .listPayloads('meal')
        .map(({ name }) => name)
        .sort(),
    async signIn() {
      await manager.requestCode(email);
      await manager.signIn(email, inbox.getLatestCode(email));
      await getSession().sync.run();
    },
    sync: () => getSession().sync.run(),
    uploadPhotos: () => uploadQueuedPhotos(services, getSession()),
    downloadPhoto: (photoKey) => getSession().http.get(`/media/${photoKey}`),
  };
}
