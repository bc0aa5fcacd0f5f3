import { createServer } from 'node:http';

import serveFile from 'serve-handler';

import { APP_URL } from './urls';

const { hostname, port } = new URL(APP_URL);
const options = {
  public: 'output/preview',
  rewrites: [{ source: '**', destination: '/index.html' }],
};

createServer((request, response) => serveFile(request, response, options)).listen(
  Number(port),
  hostname,
);
