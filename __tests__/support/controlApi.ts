import {getLoopbackUrl} from '../../dev/ports';

/** Calls a local fake server: GET without `body`, POST with it. */
export async function callControlApi<Result>(
  port: number,
  path: string,
  body?: object,
): Promise<Result> {
  const options = body && {method: 'POST', body: JSON.stringify(body)};
  const response = await fetch(`${getLoopbackUrl(port)}${path}`, {
    ...options,
    headers: {connection: 'close'},
  });
  if (!response.ok) {
    throw new Error(`${path} on port ${port} returned status ${response.status}`);
  }
  return (await response.json()) as Result;
}
