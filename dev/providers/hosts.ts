import {createJsonResponse, type FakeResponse, HttpError} from 'dev/providers/http';

export interface Host {
  origin: string;
  createErrorResponse: (error: HttpError) => FakeResponse;
}

const CORRELATION_ID = '0f1e2d3c';
const DEFAULT_PROBLEM_TYPES: Record<number, string> = {
  400: 'BadRequest',
  404: 'NotFound',
  429: 'TooManyRequests',
  503: 'UnavailableWebService',
};

function createProblemResponse({status, message, problemType}: HttpError): FakeResponse {
  const type = problemType ?? DEFAULT_PROBLEM_TYPES[status] ?? 'UnexpectedProblem';
  const problem = {
    correlationId: CORRELATION_ID,
    title: type.replace(/\B[A-Z]/g, ' $&'),
    type: `${NWS.origin}/problems/${type}`,
    status,
    detail: message,
    instance: `${NWS.origin}/requests/${CORRELATION_ID}`,
  };
  return createJsonResponse(problem, 'application/problem+json', status);
}

export const NWS: Host = {origin: 'https://api.weather.gov', createErrorResponse: createProblemResponse};

export const OPEN_METEO: Host = {
  origin: 'https://air-quality-api.open-meteo.com',
  createErrorResponse: ({status, message}) => ({...createJsonResponse({error: true, reason: message}), status}),
};

export const CENSUS: Host = {
  origin: 'https://geocoding.geo.census.gov',
  createErrorResponse: ({status, message}) => ({
    ...createJsonResponse({errors: [message], status: String(status)}),
    status,
  }),
};

/** GeoServer reports an invalid request with status 200. */
export const GEOSERVER: Host = {
  origin: 'https://opengeo.ncep.noaa.gov',
  createErrorResponse: ({status, message}) => ({
    status: status === 400 ? 200 : status,
    contentType: 'text/xml',
    body: `<ServiceExceptionReport><ServiceException>${message}</ServiceException></ServiceExceptionReport>`,
  }),
};

/** Returns the result of `createResponse`, or the error response of `host` when it throws `HttpError`. */
export function catchHttpError(host: Host, createResponse: () => FakeResponse): FakeResponse {
  try {
    return createResponse();
  } catch (error) {
    if (error instanceof HttpError) {
      return host.createErrorResponse(error);
    }
    throw error;
  }
}
