import type { Stores } from './createStores';

const CLOCK_CHECK_INTERVAL_MS = 1000;
/** `Billing` has no change listener, so an approval, renewal or refund is found by polling. */
const ENTITLEMENT_CHECK_INTERVAL_MS = 10_000;

function checkClock({ calendar, mockExams, plan, services }: Stores): void {
  const today = services.clock.getToday();
  if (today !== calendar.getState().today) calendar.setState({ today });
  plan.checkExpiry();
  mockExams.submitExpiredExams().catch((error) => services.logWarning(String(error)));
}

/** Runs on launch, on return to the foreground and on reconnection. */
export function refreshEverything(stores: Stores): void {
  checkClock(stores);
  void stores.writes.flush();
  void stores.content.updateTask.run();
  void stores.account.syncTask.run();
  void stores.plan.refreshEntitlement();
}

/** Starts the timers and listeners of a running app, and returns the function that stops them. */
export function startBackgroundWork(stores: Stores): () => void {
  const { account, content, plan, preferences, services } = stores;

  function applyDiagnosticsConsent(): void {
    if (preferences.value.isDiagnosticsAllowed) services.crashReporter.start();
    else services.crashReporter.stop();
  }

  const tasks = [content.updateTask, content.imageTask, account.syncTask];
  const timers = [
    setInterval(() => checkClock(stores), CLOCK_CHECK_INTERVAL_MS),
    setInterval(() => void plan.refreshEntitlement(), ENTITLEMENT_CHECK_INTERVAL_MS),
  ];
  const subscriptions = [
    services.network.addReconnectListener(() => refreshEverything(stores)),
    preferences.state.subscribe(applyDiagnosticsConsent),
  ];

  for (const task of tasks) task.start();
  applyDiagnosticsConsent();
  refreshEverything(stores);

  return () => {
    for (const task of tasks) task.stop();
    for (const timer of timers) clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
