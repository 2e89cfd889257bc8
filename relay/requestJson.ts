import axios, {type AxiosRequestConfig, isCancel} from 'axios';

/** Returns the unvalidated body. Unlike the `timeout` option of axios, `timeoutMs` also limits a slow download. */
export async function requestJson(request: AxiosRequestConfig, timeoutMs: number): Promise<unknown> {
  try {
    const response = await axios.request<unknown>({...request, signal: AbortSignal.timeout(timeoutMs)});
    return response.data;
  } catch (error) {
    throw isCancel(error) ? new Error(`No complete response within ${timeoutMs} ms`) : error;
  }
}
