import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { AppContext } from '@/hooks/app/useApp';
import { createFeedback } from '@/storage/feedback/feedbackStore';
import { createEntitlementStore } from '@/storage/tiers/entitlementStore';
import { createLibraryFixture } from '@/testing/createLibraryFixture';

import { UpgradeScreen } from './UpgradeScreen';

const mockNavigation = {
  goBack: jest.fn(),
  navigate: jest.fn(),
  isFocused: () => true,
  addListener: jest.fn(),
};
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
}));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => () => null);

const USER = { id: 'ana' };

async function renderUpgrade(billingState, initialUser = USER) {
  const billing = createFakeBilling(billingState);
  const entitlementStore = createEntitlementStore();
  const { library } = await createLibraryFixture();
  const app = {
    services: { billing, auth: { isAvailable: true } },
    library,
    entitlementStore,
    feedback: createFeedback(),
    async refreshEntitlement() {
      entitlementStore.setState(await billing.currentEntitlement());
      return true;
    },
  };
  const createTree = (user) => (
    <AppContext value={{ ...app, user }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <UpgradeScreen route={{ params: { reason: 'smartFill' } }} />
      </SafeAreaInsetsContext>
    </AppContext>
  );
  render(createTree(initialUser));
  await act(async () => {});

  async function returnFromSignIn(user) {
    screen.rerender(createTree(user));
    const [, onFocus] = mockNavigation.addListener.mock.lastCall;
    await act(async () => onFocus());
  }

  return { billing, entitlementStore, returnFromSignIn };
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
  ['refused', /free trial was declined/],
  ['unavailable', /aren't available/],
])('explains the outcome %s and keeps the tier', async (nextOutcome, expected) => {
  const { entitlementStore } = await renderUpgrade({ nextOutcome });
  await pressButton('Start free trial');
  expect(screen.getByText(expected)).toBeTruthy();
  expect(entitlementStore.getState().tier).toBe('free');
});

it('points to the payment method when a subscription is refused', async () => {
  await renderUpgrade({ trialEndsAt: 1, nextOutcome: 'refused' });
  await pressButton('Subscribe to Pro');
  expect(screen.getByText(/Check your payment method/)).toBeTruthy();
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

it('sells a subscription during the trial', async () => {
  const { entitlementStore } = await renderUpgrade({ tier: 'pro', trialEndsAt: Infinity });
  act(() => entitlementStore.setState({ tier: 'pro', source: 'trial', expiresAt: 4e12 }));
  await pressButton('Subscribe to Pro');
  expect(entitlementStore.getState().source).toBe('purchase');
});

describe('a trial chosen while signed out', () => {
  async function chooseTrial() {
    const fixture = await renderUpgrade({}, null);
    await pressButton('Start free trial');
    return fixture;
  }

  it('opens Sign-in', async () => {
    await chooseTrial();
    expect(mockNavigation.navigate).toHaveBeenCalledWith('SignIn');
  });

  it('starts after signing in', async () => {
    const { entitlementStore, returnFromSignIn } = await chooseTrial();
    await returnFromSignIn(USER);
    expect(entitlementStore.getState()).toMatchObject({ tier: 'pro', source: 'trial' });
  });

  it('is dropped when Sign-in is closed', async () => {
    const { billing, returnFromSignIn } = await chooseTrial();
    await returnFromSignIn(null);
    await returnFromSignIn(USER);
    expect(billing.state.tier).toBe('free');
  });

  it('does not become a purchase for an account that has used its trial', async () => {
    const { billing, returnFromSignIn } = await chooseTrial();
    billing.state.trialEndsAt = 1;
    await returnFromSignIn(USER);
    expect(screen.getByText('This account has no free trial left.')).toBeTruthy();
    expect(billing.state.tier).toBe('free');
  });

  it('is not started for an account that already has the tier', async () => {
    const { billing, returnFromSignIn } = await chooseTrial();
    Object.assign(billing.state, { tier: 'pro', isPurchased: true });
    await returnFromSignIn(USER);
    expect(billing.state.trialEndsAt).toBeNull();
  });
});
