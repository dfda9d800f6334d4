import './setup';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { browserServices } from './services/browserServices';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with the id "root"');
}
createRoot(rootElement).render(<App services={browserServices} />);
