import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

const MAX_MESSAGE_COUNT = 100;
const MAX_PAYLOAD_BYTES = 4096;

function buildFailure(error: string) {
  return { status: 'error', message: error, details: { error } };
}

function buildRejection(status: number, code: string) {
  return { status, body: { errors: [{ code, message: code }] } };
}

function buildTicket(message) {
  if (Buffer.byteLength(JSON.stringify(message)) > MAX_PAYLOAD_BYTES) return buildFailure('MessageTooBig');
  return message.to.includes('unregistered')
    ? buildFailure('DeviceNotRegistered')
    : { status: 'ok', id: `receipt-${message.to}` };
}

function buildReceipt(id: string) {
  if (id.includes('uninstalled')) return buildFailure('DeviceNotRegistered');
  return id.includes('no-credentials') ? buildFailure('InvalidCredentials') : { status: 'ok' };
}

/**
 * Expo's push API on the loopback interface. A word in a token selects its outcome: `unregistered` fails in the
 * ticket, `uninstalled` and `no-credentials` in the receipt, and `other-project` in a request with other tokens.
 */
export async function startFakeExpoService() {
  const service = {
    url: '',
    /** The messages of each accepted request. */
    batches: [],
    /** Each request consumes one: an HTTP status, `timeout` or `disconnect`. */
    faults: [],
    close() {
      server.close();
      server.closeAllConnections();
    },
  };

  function sendMessages(messages) {
    if (messages.length > MAX_MESSAGE_COUNT) return buildRejection(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const projects = new Set(messages.map(({ to }) => to.includes('other-project')));
    if (projects.size > 1) return buildRejection(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    service.batches.push(messages);
    return { status: 200, body: { data: messages.map(buildTicket) } };
  }

  function getReceipts({ ids }) {
    return { status: 200, body: { data: Object.fromEntries(ids.map((id) => [id, buildReceipt(id)])) } };
  }

  const handlers = { '/--/api/v2/push/send': sendMessages, '/--/api/v2/push/getReceipts': getReceipts };
  const server = createServer(async (request, response) => {
    const bytes = await buffer(request);
    const input = JSON.parse(String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes));
    const fault = service.faults.shift();
    if (fault === 'timeout') return;
    if (fault === 'disconnect') return void response.destroy();
    const { status, body } = fault ? buildRejection(fault, `STATUS_${fault}`) : handlers[request.url](input);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  service.url = `http://127.0.0.1:${server.address().port}`;
  return service;
}
