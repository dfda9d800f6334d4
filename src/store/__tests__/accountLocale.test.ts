import { languageSelected, refreshData, selectCurrentUser } from '..';
import { advanceTime, StoreHarness } from './StoreHarness';

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
});

afterEach(() => app.dispose());

const countPatches = () =>
  app.server.getRequests('me').filter(({ init }) => init.method === 'PATCH').length;

describe('account locale', () => {
  it('follows the selected language with one request', async () => {
    app.store.dispatch(languageSelected('pt-BR'));
    await advanceTime(0);
    expect(selectCurrentUser(app.state)?.locale).toBe('pt-BR');

    await app.store.dispatch(refreshData());
    expect(countPatches()).toBe(1);
  });

  it('follows a language that was selected offline after reconnecting', async () => {
    app.server.isReachable = false;
    app.store.dispatch(languageSelected('pt-BR'));
    await advanceTime(0);
    expect(selectCurrentUser(app.state)?.locale).toBe('en');

    app.server.isReachable = true;
    await app.store.dispatch(refreshData());
    expect(selectCurrentUser(app.state)?.locale).toBe('pt-BR');
  });
});
