import axios, {type AxiosRequestConfig, isCancel} from 'axios';

/** Returns the unvalidated body. Unlike the `timeout` option of axios, `timeoutMs` also limits a slow download. */
export async function requestJson(request: AxiosRequestConfig, timeoutMs: number): Promise<unknown> {
  // The timer of AbortSignal.timeout cannot be cleared, and would keep each finished request in memory.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await axios.request<unknown>({...request, signal: controller.signal});
    return response.data;
  } catch (error) {
    throw isCancel(error) ? new Error(`No complete response within ${timeoutMs} ms`) : error;
  } finally {
    clearTimeout(timer);
  }
}
