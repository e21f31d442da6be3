import { Webhook } from 'standardwebhooks';
import { SIGNED_ROUTES } from '../route-access-table.ts';
import { fillPath } from '../route-resources.ts';
import { toJson, toText } from './mutations.ts';

function mapToText(values, encodeText = (text) => text) {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, encodeText(toText(value))]));
}

/** `fetch` refuses control characters and anything above Latin-1 in a header. */
function encodeHeaderValue(text) {
  return text.replace(/[^ -~\u00A0-\u00FF]/gu, encodeURIComponent);
}

function buildForm({ fileName, content, ...fields }) {
  const form = new FormData();
  for (const [name, text] of Object.entries(mapToText(fields))) form.append(name, text);
  if (content !== undefined) form.append('file', new File([toText(content)], toText(fileName)));
  return form;
}

function signCallback(server, bodyText = '') {
  const time = new Date();
  return {
    'webhook-id': 'message-1',
    'webhook-timestamp': String(Math.floor(time.getTime() / 1000)),
    'webhook-signature': new Webhook(server.context.config.PAYMENT_CALLBACK_SECRET).sign('message-1', time, bodyText),
  };
}

/** Sends a request of `buildValidRequests`, or a mutation of one, and returns its `status` and `text`. */
export async function sendRequest(server, route, { parameters = {}, query = {}, cursor, headers = {}, body, form }) {
  const [method, pathPattern] = route.split(' ');
  const searchParameters = new URLSearchParams(mapToText(query));
  if (cursor !== undefined) searchParameters.set('cursor', Buffer.from(JSON.stringify(cursor)).toString('base64url'));
  const requestPath = fillPath(pathPattern, mapToText(parameters, encodeURIComponent));
  const bodyText = toJson(body);

  const response = await fetch(`${server.apiUrl}${requestPath}?${searchParameters}`, {
    method,
    headers: {
      ...mapToText(headers, encodeHeaderValue),
      ...(SIGNED_ROUTES.includes(route) && signCallback(server, bodyText)),
    },
    body: form ? buildForm(form) : bodyText,
  });
  return { status: response.status, text: await response.text() };
}
