const { createServer } = require('node:http');

const serveDirectory = require('serve-handler');

const [directory, port] = process.argv.slice(2);
const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };

createServer((request, response) => serveDirectory(request, response, options)).listen(
  Number(port),
  '127.0.0.1',
);
