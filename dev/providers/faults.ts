import {type FakeResponse, HttpError} from 'dev/providers/http';

type ResponseFault = '500' | '503' | '404' | '403Html' | '429' | 'truncatedJson' | 'emptyBody' | 'nulls';
export type Fault = ResponseFault | 'timeout' | 'networkError';

const CDN_REJECTION: FakeResponse = {
  status: 403,
  contentType: 'text/html',
  body: '<html><head><title>Forbidden</title></head><body><h1>Forbidden</h1></body></html>',
};

/** The `nulls` fault clears these fields, and every number that is not a time. */
const NULLABLE_KEYS = new Set([
  ...['geometry', 'gridId', 'icon', 'windSpeed', 'windDirection', 'textDescription', 'productText'],
  ...['headline', 'description', 'instruction', 'onset', 'ends'],
]);

function replaceWithNulls(value: unknown, key = ''): unknown {
  if (key === 'time') {
    return value;
  }
  if (value === null || typeof value === 'number' || NULLABLE_KEYS.has(key)) {
    return null;
  }
  if (Array.isArray(value)) {
    return value.map(item => replaceWithNulls(item));
  }
  return typeof value === 'object'
    ? Object.fromEntries(Object.entries(value).map(([name, item]) => [name, replaceWithNulls(item, name)]))
    : value;
}

function nullifyBody(response: FakeResponse): FakeResponse {
  const {contentType, body} = response;
  const isJson = contentType.endsWith('json') && typeof body === 'string';
  return {...response, body: JSON.stringify(isJson ? replaceWithNulls(JSON.parse(body)) : null)};
}

function truncateBody(response: FakeResponse): FakeResponse {
  const {body} = response;
  const length = typeof body === 'string' ? body.length : body.byteLength;
  return {...response, body: body.slice(0, Math.floor(length / 2))};
}

/** Returns the result of `createResponse` as `fault` alters it. Throws `HttpError` for a provider's own error. */
export function applyFault(fault: ResponseFault | null, createResponse: () => FakeResponse): FakeResponse {
  switch (fault) {
    case null:
      return createResponse();
    case '403Html':
      return CDN_REJECTION;
    case 'emptyBody':
      return {...createResponse(), body: ''};
    case 'truncatedJson':
      return truncateBody(createResponse());
    case 'nulls':
      return nullifyBody(createResponse());
    default:
      throw new HttpError(Number(fault), `Injected fault ${fault}`);
  }
}
