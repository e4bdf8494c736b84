import { CURRENT_TIME, story } from '../samples';
import type { Scene } from '../scene';
import { disconnectNetwork, dropLongTimeouts, pressControl, type Step } from '../steps';
import { leavePending, patchBody, sendPage, sendProblem } from '../stubs';

const path = '/profile';
const openPaywall = pressControl('Get Balladry Pro');
const purchasePlan = [openPaywall, dropLongTimeouts(4000), pressControl(/^Get Pro/)];

// These steps change the `fakeBilling` global of dev/createDevServices.ts.
const deferPurchase: Step = (page) => page.evaluate('fakeBilling.outcome = "pending"');
const removePlans: Step = (page) => page.evaluate('void (fakeBilling.getPlans = async () => [])');
const leavePlansPending: Step = (page) =>
  page.evaluate('void (fakeBilling.getPlans = () => new Promise(() => {}))');

export const PAYWALL_SCENES: Record<string, Scene> = {
  paywall: { path, steps: [openPaywall] },
  'paywall-remix': { path: `/stories/${story.id}`, steps: [pressControl(/^Remix, /)] },
  'paywall-terms': { path, steps: [openPaywall], anchorText: 'Your store account is charged' },
  'paywall-offline': { path, steps: [openPaywall, disconnectNetwork] },
  'paywall-loading': { path, steps: [leavePlansPending, openPaywall] },
  'paywall-missing-prices': { path, steps: [removePlans, openPaywall] },
  'paywall-pending': { path, steps: [deferPurchase, ...purchasePlan] },
  'paywall-purchasing': {
    path,
    stubs: { 'POST /billing/receipts': leavePending },
    steps: purchasePlan,
  },
  'paywall-failed': {
    path,
    stubs: { 'POST /billing/receipts': sendProblem(422, 'RECEIPT_INVALID') },
    steps: purchasePlan,
  },
  'paywall-member': {
    path,
    stubs: {
      'GET /me': patchBody({ pro: true, credits: 250 }),
      'GET /me/subscriptions': sendPage([
        {
          store: 'appStore',
          planId: 'balladry_pro_yearly',
          expiresAt: CURRENT_TIME,
          willRenew: true,
        },
      ]),
    },
    steps: [pressControl('Balladry Pro')],
  },
};
