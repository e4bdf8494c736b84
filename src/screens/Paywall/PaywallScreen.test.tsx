import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { ProFeature } from '@/navigation/routes';
import { PLAN_IDS } from '@/services/billing';
import { FakeServer } from '@test/api/fakeServer';
import { defineHandler, defineRefusal } from '@test/api/handler';
import { billingHandlers } from '@test/api/billingHandlers';
import { changeAppState, pressControl } from '@test/interactions';
import { advanceTime, getCurrentRouteName, renderApp } from '@test/renderApp';

import { createFakeBilling } from '../../../dev/fakeBilling';

const PURCHASE_LABEL = 'Get Pro for $34.99 a year';
const billingOutage = defineRefusal('post', '/billing/receipts', 503, 'BILLING_UNAVAILABLE');

let server: FakeServer;
let billing: ReturnType<typeof createFakeBilling>;

beforeEach(() => {
  server = new FakeServer();
  billing = createFakeBilling();
});

const renderPaywall = (feature?: ProFeature) =>
  renderApp({ server, services: { billing }, route: { name: 'Paywall', params: { feature } } });
const getReceiptBodies = () => server.getRequests('POST /billing/receipts').map(({ body }) => body);

async function addFinishedPurchase() {
  await billing.approvePurchase();
  for (const purchase of await billing.entitlements()) await billing.finishPurchase(purchase);
}

describe('the offer', () => {
  it("selects the yearly plan and shows its saving at the store's prices", async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: 'Yearly, $34.99 a year' })).toBeChecked();
    expect(screen.getByText('Save 41%')).toBeOnTheScreen();
  });

  it('leads with the feature that was tapped', async () => {
    await renderPaywall('video');

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Make video clips/);
  });

  it.each(['Terms', 'Privacy'])('links to the %s document', async (label) => {
    await renderPaywall();

    await pressControl(label);

    expect(getCurrentRouteName()).toBe('Legal');
  });

  it('loads the plans again after a store failure', async () => {
    jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('Store outage'));
    await renderPaywall();

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });

  it('disables the purchase while offline', async () => {
    const { setConnected } = await renderPaywall();

    await setConnected(false);

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeDisabled();
  });
});

describe('a purchase', () => {
  it('closes the Paywall with a success toast', async () => {
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText('Welcome to Pro.')).toBeOnTheScreen();
    expect(getCurrentRouteName()).not.toBe('Paywall');
  });

  it('buys the selected plan', async () => {
    await renderPaywall();

    await pressControl('Monthly, $4.99 a month', 'radio');
    await pressControl('Get Pro for $4.99 a month');

    expect(getReceiptBodies()).toMatchObject([
      { receipt: expect.stringContaining(PLAN_IDS.month) },
    ]);
  });

  it('is finished once the server accepts it', async () => {
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(await billing.entitlements()).toMatchObject([{ isFinished: true }]);
  });

  it('stays unfinished if the server cannot check it', async () => {
    server.addHandlers(billingOutage);
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText(/couldn’t confirm your purchase yet/)).toBeOnTheScreen();
    expect(await billing.entitlements()).toMatchObject([{ isFinished: false }]);
  });

  it('is sent again at the next launch', async () => {
    server.addHandlers(billingOutage);
    const { restartApp } = await renderPaywall();
    await pressControl(PURCHASE_LABEL);
    server.addHandlers(...billingHandlers);

    await restartApp();

    expect(getReceiptBodies()).toMatchObject([{ canTransfer: true }, { canTransfer: false }]);
    expect(await billing.entitlements()).toMatchObject([{ isFinished: true }]);
  });

  it('is not sent at launch once finished', async () => {
    await addFinishedPurchase();

    await renderPaywall();

    expect(getReceiptBodies()).toEqual([]);
  });

  it('leaves the Paywall ready after a cancellation', async () => {
    billing.outcome = 'cancelled';
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).not.toBeBusy();
    expect(screen.queryByText(/didn’t go through/)).toBeNull();
  });

  it('shows a toast when the store fails', async () => {
    billing.outcome = 'failed';
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText('The purchase didn’t go through.')).toBeOnTheScreen();
  });

  it('says that a pending purchase is waiting for approval', async () => {
    billing.outcome = 'pending';
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  it('starts Pro when a pending purchase is approved', async () => {
    await renderApp({ server, services: { billing } });

    await act(() => billing.approvePurchase());
    await advanceTime(100);

    expect(screen.getByText('Welcome to Pro.')).toBeOnTheScreen();
  });

  it('sends a purchase that completed unreported in the background', async () => {
    await renderPaywall();
    await changeAppState('background');
    await billing.purchase(PLAN_IDS.year);

    await changeAppState('active');
    await advanceTime(100);

    expect(getReceiptBodies()).toMatchObject([{ canTransfer: false }]);
  });

  it("restores the store account's subscription instead of selling a second", async () => {
    await addFinishedPurchase();
    const purchase = jest.spyOn(billing, 'purchase');
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText(/Pro is restored/)).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  it('moves the subscription to this account', async () => {
    await addFinishedPurchase();
    await renderPaywall();

    await pressControl('Restore');

    expect(getReceiptBodies()).toMatchObject([{ canTransfer: true }]);
    expect(getCurrentRouteName()).not.toBe('Paywall');
  });

  it('says so if the subscription has ended', async () => {
    await addFinishedPurchase();
    server.addHandlers(defineRefusal('post', '/billing/receipts', 422, 'RECEIPT_INVALID'));
    await renderPaywall();

    await pressControl('Restore');

    expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
  });

  it('shows a toast when the store fails', async () => {
    jest.spyOn(billing, 'restore').mockRejectedValue(new Error('Store outage'));
    await renderPaywall();

    await pressControl('Restore');

    expect(screen.getByText(/store couldn’t be reached/)).toBeOnTheScreen();
  });
});

describe('a Pro user', () => {
  beforeEach(() => {
    server.user.pro = true;
    const expiresAt = '2099-03-15T12:00:00.000Z';
    server.addHandlers(
      defineHandler('get', '/me/subscriptions', () => ({
        items: [
          { store: 'playStore' as const, planId: PLAN_IDS.year, expiresAt, willRenew: false },
        ],
      })),
    );
  });

  it('sees when a cancelled plan ends', async () => {
    await renderPaywall();

    expect(await screen.findByText(/Ends Mar 1\d, 2099/)).toBeOnTheScreen();
  });

  it('manages the subscription in the store that sold it', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderPaywall();

    await pressControl('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
  });
});
