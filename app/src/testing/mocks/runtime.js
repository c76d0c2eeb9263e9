// Makes Node's globals behave as a phone's.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import WebSocket from 'ws';

const INTL_ON_HERMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

for (const part of Object.getOwnPropertyNames(Intl))
  if (!INTL_ON_HERMES.includes(part)) delete Intl[part];

global.WebSocket = class extends WebSocket {
  constructor(...options) {
    super(...options);
    // Node throws on an error that has no listener. A phone goes on to `close`.
    this.on('error', () => {});
  }
};

// React Native reads a `{ uri, type, name }` part from the disk.
global.FormData = class extends FormData {
  append(field, part) {
    if (!part?.uri) return super.append(field, part);
    const bytes = readFileSync(fileURLToPath(part.uri));
    super.append(field, new Blob([bytes], { type: part.type }), part.name);
  }
};
