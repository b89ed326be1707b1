import type { Scene } from './types';

const THROWING_FUNCTION = '() => { throw new Error("injected fault"); }';

export const FAULT_SCENES: Scene[] = [
  {
    name: 'read-failure',
    path: '/',
    device: 'new',
    prepare: ({ stores }) => stores.writes.setItem('progress', 'unreadable'),
  },
  {
    name: 'question-kanbun',
    path: '/question/japanese-kanbun-reading-005',
    async steps({ app, t, capture }) {
      await app.page.evaluate(`void (IDBObjectStore.prototype.put = ${THROWING_FUNCTION})`);
      await app.tap(app.getByRole('checkbox', t('quiz.bookmark')));
      await capture('save-failure');
    },
  },
  {
    name: 'quiz-setup-new',
    path: '/topic/history-meiji-restoration',
    device: 'new',
    async steps({ app, t, capture }) {
      await app.page.evaluate('void (IDBObjectStore.prototype.get = () => ({}))');
      await app.tapButtons(t('common.start'));
      await capture('loading');
    },
  },
  {
    name: 'words-new',
    path: '/subject/english/words',
    device: 'new',
    async steps({ app, capture }) {
      await app.getByRole('searchbox').focus();
      await app.page.evaluate(`void (String.prototype.normalize = ${THROWING_FUNCTION})`);
      await app.page.keyboard.type('a');
      await capture('error-boundary');
    },
  },
];
