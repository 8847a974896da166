import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import { AppContext } from '@/hooks/app/useApp';
import { openSession } from '@/storage/account/Session';
import { createFeedback } from '@/storage/feedback/feedbackStore';

import { UpgradeScreen } from './UpgradeScreen';

const mockNavigation = { goBack: jest.fn(), isFocused: () => true, addListener: jest.fn() };
jest.mock('@react-navigation/native', () => ({ useNavigation: () => mockNavigation }));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => () => null);

let deactivateSession;
afterEach(() => act(deactivateSession));

async function renderUpgrade(billingState) {
  const billing = createFakeBilling(billingState);
  const services = {
    billing,
    keyValue: createMemoryKeyValueStore(),
    files: createMemoryFileStore(),
  };
  const session = await openSession(services, 'ana');
  session.activate();
  deactivateSession = session.deactivate;
  const { entitlementStore } = session;
  const app = { ...session, services, user: { id: 'ana' }, feedback: createFeedback() };
  render(
    <AppContext value={app}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <UpgradeScreen route={{ params: { reason: 'smartFill' } }} />
      </SafeAreaInsetsContext>
    </AppContext>,
  );
  await act(async () => {});
  return { billing, entitlementStore };
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('starts a trial of the tier that has the locked feature', async () => {
  const { entitlementStore } = await renderUpgrade({});
  await pressButton('Start free trial');
  expect(entitlementStore.getState()).toMatchObject({ tier: 'pro', source: 'trial' });
});

it('sells a subscription once the trial is used', async () => {
  const { entitlementStore } = await renderUpgrade({ trialEndsAt: 1 });
  await pressButton('Subscribe to Pro');
  expect(entitlementStore.getState()).toMatchObject({ tier: 'pro', source: 'purchase' });
});

it.each([
  ['cancelled', /not been charged/],
  ['unreachable', /Couldn't reach the store/],
  ['refused', /declined/],
  ['unavailable', /aren't available/],
])('explains the outcome %s and keeps the tier', async (nextOutcome, expected) => {
  const { entitlementStore } = await renderUpgrade({ nextOutcome });
  await pressButton('Start free trial');
  expect(screen.getByText(expected)).toBeTruthy();
  expect(entitlementStore.getState().tier).toBe('free');
});

it('restores a subscription from another device', async () => {
  const { entitlementStore } = await renderUpgrade({ tier: 'plus' });
  await pressButton('Restore');
  expect(entitlementStore.getState().tier).toBe('plus');
});

it('says when there is nothing to restore', async () => {
  await renderUpgrade({});
  await pressButton('Restore');
  expect(screen.getByText('No active subscription was found.')).toBeTruthy();
});

it('loads the offers again after a failure', async () => {
  const { billing } = await renderUpgrade({ isReachable: false });
  billing.state.isReachable = true;
  await pressButton('Try again');
  expect(screen.getByText('$9.99 / month')).toBeTruthy();
});
