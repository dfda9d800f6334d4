import { createStore } from 'idb-keyval';

// idb-keyval supports one object store per IndexedDB database.
export const tokenDatabase = createStore('gearproof-tokens', 'entries');
export const keyValueDatabase = createStore('gearproof-key-values', 'entries');
export const signatureDatabase = createStore('gearproof-signatures', 'entries');
