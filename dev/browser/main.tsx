import './setup';

import { createRoot } from 'react-dom/client';

import { App, initializeApp } from '../../src/App';
import { browserServices } from './services/browserServices';
import { installTestHooks } from './testHooks';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with the id "root"');
}
const store = initializeApp(browserServices);
installTestHooks(store);
createRoot(rootElement).render(<App services={browserServices} store={store} />);
