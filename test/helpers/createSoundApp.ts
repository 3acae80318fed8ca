import { createTestApp, type TestApp } from './createTestApp';

/** A test app with its sound actions and fakes as top-level properties. */
export async function createSoundApp(baseApp?: TestApp) {
  const app = baseApp ?? (await createTestApp());
  const { stores, services } = app;
  const { requestBoost, confirmBoost, cancelBoost } = stores.boost.getState();
  return {
    ...app,
    engine: services.audioEngine,
    effects: services.audioEngine.effects,
    globalEffect: services.globalEffect,
    updateSettings: stores.settings.getState().updateSettings,
    updateProfile: stores.profiles.getState().updateProfile,
    requestBoost,
    confirmBoost,
    cancelBoost,
    setBoost(...args: Parameters<typeof requestBoost>) {
      requestBoost(...args);
      confirmBoost();
    },
    restartApp: async () => createSoundApp(await app.restartApp()),
  };
}
