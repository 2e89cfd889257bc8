/** Readers of the requests that a fake device has sent, oldest first. */

export function listRequestedEndpoints(device) {
  return device.providers.requests.map(request => request.endpoint);
}

export function listRequestUrls(device, endpoint) {
  return device.providers.requests.filter(request => request.endpoint === endpoint).map(request => request.url);
}

/** Returns the query parameters of each request to `endpoint`. */
export function listRequestParameters(device, endpoint) {
  return listRequestUrls(device, endpoint).map(url => Object.fromEntries(new URL(url).searchParams));
}
