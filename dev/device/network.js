// One device's way to the emulators: a proxy that can cut, hold or lose what passes through it.
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { HOST, PORTS, PROJECT_ID } from '../ports.js';

function serviceOf(url) {
  if (url.startsWith('/v1/projects/')) return 'firestore';
  return url.startsWith(`/${PROJECT_ID}/`) ? 'functions' : 'auth';
}

/**
 * Set `intercept({ service, url, body })` to decide each request's fate: 'drop' loses it,
 * 'loseReply' loses its answer, anything else lets it through, and a promise holds it until then.
 * It may also change the body.
 * `onReply(request, text)` hears each answer, and holds a Firestore or Auth one while it runs.
 */
export async function openNetwork() {
  const inFlight = new Set();
  const agent = new http.Agent({ keepAlive: true, timeout: 2000 });

  async function relay(incoming, outgoing) {
    const { method, url, headers } = incoming;
    const request = { service: serviceOf(url), url, headers, body: await text(incoming) };
    const fate = network.reachable ? await network.intercept?.(request) : 'drop';
    if (fate === 'drop') return outgoing.destroy();

    const target = { host: HOST, port: PORTS[request.service], path: url, method, headers, agent };
    const [reply] = await once(http.request(target).end(request.body), 'response');
    if (request.service === 'functions' && fate !== 'loseReply') {
      outgoing.on('close', () => reply.destroy());
      reply.on('error', () => outgoing.destroy());
      return reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
    }
    const answer = await text(reply);
    await network.onReply?.(request, answer);
    if (fate === 'loseReply') return outgoing.destroy();
    return outgoing.writeHead(reply.statusCode, reply.headers).end(answer);
  }

  const server = http.createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) => {
    delete incoming.headers['accept-encoding'];
    delete incoming.headers['content-length'];
    inFlight.add(outgoing);
    outgoing.on('close', () => inFlight.delete(outgoing));
    relay(incoming, outgoing).catch(() => outgoing.destroy());
  });
  server.on('connection', (socket) => socket.unref());
  await once(server.listen(0, HOST).unref(), 'listening');

  const { port } = server.address();
  const network = {
    ports: { auth: port, firestore: port, functions: port },
    reachable: true,
    intercept: null,
    onReply: null,
    hangUp: () => inFlight.forEach((outgoing) => outgoing.destroy()),
    close() {
      server.close().closeAllConnections();
      agent.destroy();
    },
  };
  return network;
}
