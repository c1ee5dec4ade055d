import { readdirSync } from 'node:fs';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { buildPlan, buildProfile, buildTargets } from '@weektide/core/test/builders';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { App } from '@/App';
import { createSessionManager } from '@/services/session/sessionManager';
import { createStubServer } from './fakes/stubServer';
import { runAndSettle } from './interactions';
import { createTestPhone } from './testPhone';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
export const routeKeys = readdirSync(ROUTES_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.tsx'))
  .map((fileName) => `./${fileName.replaceAll(path.sep, '/')}`);

/** What Metro's `require.context` returns for the routes directory. */
const routes = Object.assign((key) => jest.requireActual(path.join(ROUTES_DIRECTORY, key)), {
  keys: () => routeKeys,
});

/** Launches the app on `phone`, in whatever state its storage is. Animations end at once. */
export async function launchApp(phone) {
  render(
    <>
      <ReducedMotionConfig mode={ReduceMotion.Always} />
      <App services={phone.services} routes={routes} />
    </>,
  );
  await screen.findAllByRole('heading');
  await runAndSettle();
}

export async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

/** Returns a phone that nobody has signed in on, with a stub server as `phone.server`. */
export function createPhoneWithStubServer({ account = {}, ...phoneOptions } = {}) {
  const server = createStubServer({
    email: 'user@example.com',
    entitlement: 'active',
    trialEndsAt: null,
    ...account,
  });
  return Object.assign(createTestPhone({ ...phoneOptions, httpAdapter: server.httpAdapter }), {
    server,
  });
}

/** The records that onboarding writes: Wegovy 1 mg weekly, last taken on 1 January 2027 at 08:00. */
export function buildPlanRecords({ plan = {}, profile = {}, targets = {} } = {}) {
  const medicationPlan = buildPlan(plan);
  return [
    { type: 'profile', id: 'profile', payload: buildProfile(profile) },
    { type: 'medicationPlan', id: medicationPlan.activeFrom, payload: medicationPlan },
    { type: 'targets', id: '2027-01-01', payload: buildTargets(targets) },
  ];
}

/** Returns a signed-in, synced phone. `records` are `{ type, payload }`, with an `id` where it matters. */
export async function createSignedInPhone({
  records = [],
  plan,
  profile,
  targets,
  ...phoneOptions
} = {}) {
  const phone = createPhoneWithStubServer(phoneOptions);
  phone.server.addRecords([...buildPlanRecords({ plan, profile, targets }), ...records]);

  const manager = createSessionManager(phone.services);
  await manager.signIn(phone.server.account.email, '123456');
  const { session } = manager.state.getState();
  await session.sync.run();
  session.database.localValues.setValue('account', phone.server.account);
  session.stop();
  return phone;
}

/** Opens Today for a signed-in user with a plan, and returns the phone. */
export async function renderApp(options) {
  const phone = await createSignedInPhone(options);
  await launchApp(phone);
  return phone;
}
