/** Calls a route of a server made by startJsonServer. */
export const postJson = async (url, body = {}) => {
  const response = await fetch(url, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  const { result, error } = await response.json();
  if (!response.ok) {
    throw new Error(`POST ${url} returned ${response.status}: ${error}`);
  }
  return result;
};
