import {
  createJsonResponse,
  type JsonResponse,
  type LoopbackServer,
  startLoopbackServer,
} from 'dev/relay/loopbackServer';

interface FeedRequest {
  url: string;
  userAgent: string | undefined;
  /** From `performance.now()`. */
  answeredAt: number;
}

/** The national `/alerts/active` endpoint. */
export interface FakeFeed extends LoopbackServer {
  requests: FeedRequest[];
  /** Without `updated`, each response states the time of its request. */
  setFeatures: (features: readonly unknown[], updated?: Date) => void;
  /** Answers every request with `response` until the next `setFeatures`. */
  setResponse: (response: JsonResponse) => void;
}

export async function startFakeFeed(): Promise<FakeFeed> {
  const requests: FeedRequest[] = [];
  let createResponse: () => JsonResponse;

  function setFeatures(features: readonly unknown[], updated?: Date): void {
    createResponse = () =>
      createJsonResponse(200, {type: 'FeatureCollection', features, updated: updated ?? new Date()});
  }

  function setResponse(response: JsonResponse): void {
    createResponse = () => response;
  }

  setFeatures([]);
  const server = await startLoopbackServer(({url = '', headers}) => {
    const isFeedPath = url.split('?')[0] === '/alerts/active';
    const response = isFeedPath ? createResponse() : createJsonResponse(404, {title: 'Not Found'});
    requests.push({url, userAgent: headers['user-agent'], answeredAt: performance.now()});
    return Promise.resolve(response);
  });
  return {...server, requests, setFeatures, setResponse};
}
