import { randomInt } from 'node:crypto';

import type { Scene, SceneContext } from './types';
import { createTestDevice, launchStores } from '../support/testDevice';

const PASSWORD = 'correct horse battery';

const createLoginId = () => `hinata${randomInt(1e6)}`;
const buyPlan = ({ stores }: SceneContext) => stores.plan.purchase();

const PLAN_SCENES: Scene[] = [
  {
    name: 'paywall',
    path: '/paywall',
    async steps({ app, server, t, capture }) {
      await app.tapButtons(t('plan.restore'));
      await capture('paywall-no-purchases');
      server.controls.store.mode = 'failed';
      await app.tapButtons(t('plan.buy'));
      await capture('paywall-failed');
      server.controls.store.mode = 'pending';
      await app.tapButtons(t('plan.buy'));
      await capture('paywall-pending');
    },
  },
  {
    name: 'paywall-unavailable',
    path: '/paywall',
    prepare: ({ server }) => (server.controls.store.mode = 'none'),
  },
  { name: 'paywall-active', path: '/paywall', prepare: buyPlan },
  { name: 'locked', path: '/subject/foundation-mathematics' },
  { name: 'subject-foundation', path: '/subject/foundation-mathematics', prepare: buyPlan },
  { name: 'textbook', path: '/subject/foundation-mathematics/textbook', prepare: buyPlan },
  {
    name: 'textbook-page',
    path: '/page/foundation-mathematics-page-coordinates',
    prepare: buyPlan,
    async steps({ capture, scrollToEnd }) {
      await scrollToEnd();
      await capture('textbook-page-end');
    },
  },
];

const ACCOUNT_SCENES: Scene[] = [
  {
    name: 'account',
    path: '/account',
    async steps({ app, t, capture }) {
      await app.tapButtons(new RegExp(`^${t('account.link')}`), t('account.linkSubmit'));
      await capture('account-link-errors');
      await app.fillField(t('account.fields.loginId.label'), createLoginId());
      await app.fillField(t('account.fields.newPassword.label'), PASSWORD);
      await app.tapButtons(t('account.linkSubmit'));
      await app.getText(t('account.codeTitle')).waitFor();
      await capture('account-recovery-code');
      await app.tapButtons(t('account.codeSaved'), t('account.manage'));
      await capture('account-linked');
      await app.tapButtons(t('account.deleteAccount.name'));
      await capture('account-delete');
    },
  },
  {
    name: 'account-sign-in',
    path: '/account/sign-in',
    async steps({ app, server, t, capture }) {
      const loginId = createLoginId();
      await app.fillField(t('account.fields.loginId.label'), loginId);
      await app.fillField(t('account.fields.password.label'), PASSWORD);
      await app.tapButtons(t('account.signIn'));
      await capture('account-sign-in-failed');
      const otherPhone = await launchStores(createTestDevice(server.url));
      await otherPhone.account.linkAccount({ loginId, password: PASSWORD });
      await app.tapButtons(t('account.signIn'));
      await capture('account-merge');
    },
  },
  { name: 'account-recover', path: '/account/recover' },
  {
    name: 'account-expired',
    path: '/account',
    prepare: ({ stores }) => stores.journal.updateSync({ loginId: 'hinata' }),
  },
];

export const SETTINGS_SCENES: Scene[] = [
  ...PLAN_SCENES,
  {
    name: 'settings',
    path: '/settings',
    async steps({ app, t, capture }) {
      await app.tapButtons(new RegExp(`^${t('reminder.title')}`));
      await capture('settings-reminder');
      await app.tapOption('20:00');
      await capture('settings-reminder-refused');
      await app.tapButtons(new RegExp(`^${t('settings.checkUpdates')}`));
      await capture('settings-up-to-date');
      await app.tapButtons(t('settings.reset'));
      await capture('settings-reset');
    },
  },
  { name: 'my-subjects', path: '/my-subjects', device: 'new' },
  ...ACCOUNT_SCENES,
  {
    name: 'contact',
    path: '/contact?itemId=mathematics-law-of-cosines-003',
    async steps({ app, t, capture, scrollToEnd }) {
      await app.getByRole('button', t('contact.send')).click({ force: true });
      await capture('contact-empty');
      await app.fillField(t('contact.message'), '解説の2行目が、よくわかりませんでした。');
      await app.tapButtons(t('contact.send'));
      await scrollToEnd();
      await capture('contact-sent');
    },
  },
  { name: 'privacy', path: '/privacy' },
  { name: 'privacy-policy', path: '/privacy-policy' },
  { name: 'terms', path: '/terms' },
  { name: 'about', path: '/about' },
  { name: 'licenses', path: '/licenses' },
];
