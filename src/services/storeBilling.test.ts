import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

import { getStoreBillingModule } from '../../modules/store-billing';
import type { StorePurchase } from './billing';
import { createStoreBilling } from './storeBilling';

jest.mock('../../modules/store-billing', () => ({ getStoreBillingModule: jest.fn() }));

const PURCHASE: StorePurchase = {
  id: '1',
  receipt: 'signed',
  store: 'appStore',
  isFinished: false,
};

function createBillingWithModule() {
  const subscription = { remove: jest.fn() };
  const nativeModule = {
    getPlans: jest.fn(async () => []),
    synchronize: jest.fn(async () => {}),
    getActivePurchases: jest.fn(async (): Promise<StorePurchase[]> => []),
    finishPurchase: jest.fn(async () => {}),
    addListener: jest.fn(() => subscription),
  };
  jest.mocked(getStoreBillingModule).mockReturnValue(nativeModule as never);
  return { billing: createStoreBilling(), nativeModule, subscription };
}

describe('with the native module', () => {
  it('requests both plans', async () => {
    const { billing, nativeModule } = createBillingWithModule();

    await billing.getPlans();

    expect(nativeModule.getPlans).toHaveBeenCalledWith([
      'balladry_pro_monthly',
      'balladry_pro_yearly',
    ]);
  });

  it('restores the purchases that synchronising finds', async () => {
    const { billing, nativeModule } = createBillingWithModule();
    nativeModule.synchronize.mockImplementation(async () => {
      nativeModule.getActivePurchases.mockResolvedValue([PURCHASE]);
    });

    expect(await billing.restore()).toEqual([PURCHASE]);
  });

  it('lists entitlements without the sign-in prompt', async () => {
    const { billing, nativeModule } = createBillingWithModule();

    await billing.entitlements();

    expect(nativeModule.synchronize).not.toHaveBeenCalled();
  });

  it('finishes a purchase by its id', async () => {
    const { billing, nativeModule } = createBillingWithModule();

    await billing.finishPurchase(PURCHASE);

    expect(nativeModule.finishPurchase).toHaveBeenCalledWith('1');
  });

  it('removes the native listener on unsubscribe', () => {
    const { billing, subscription } = createBillingWithModule();

    billing.onPurchase(jest.fn())();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('without the native module', () => {
  beforeEach(() => void jest.mocked(getStoreBillingModule).mockReturnValue(null));

  it('has no plans', async () => {
    expect(await createStoreBilling().getPlans()).toEqual([]);
  });

  it('refuses a purchase', async () => {
    await expect(createStoreBilling().purchase('plan')).rejects.toThrow('native module is missing');
  });
});

it('autolinks the native module', () => {
  const isIos = Platform.OS === 'ios';
  const output = execFileSync(process.execPath, [
    require.resolve('expo/bin/autolinking'),
    ...['resolve', '--json', '--platform', isIos ? 'apple' : 'android'],
  ]);

  const { modules } = JSON.parse(String(output)) as { modules: { packageName: string }[] };
  const linkedModule = modules.find(({ packageName }) => packageName === 'store-billing');
  expect(JSON.stringify(linkedModule)).toContain(
    isIos ? '"podName":"StoreBilling"' : 'app.balladry.storebilling.StoreBillingModule',
  );
});
