import { createServer } from 'node:http';

import serveFile from 'serve-handler';

import { APP_URL } from './urls';

const { hostname, port } = new URL(APP_URL);
const options = {
  public: 'output/preview',
  // A phone has its bundle and assets on the device, so a relaunch does not download them.
  headers: [
    {
      source: '{_expo,assets}/**',
      headers: [{ key: 'Cache-Control', value: 'max-age=3600, immutable' }],
    },
  ],
  rewrites: [{ source: '**', destination: '/index.html' }],
};

createServer((request, response) => serveFile(request, response, options)).listen(
  Number(port),
  hostname,
);
