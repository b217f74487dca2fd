/** The test-side client of the stand-in model server at `origin`. */
export const createModelControl = origin => {
  const postJson = async (path, body) => {
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    if (!response.ok) {
      throw new Error(`POST ${path} failed: ${reply.error.message}`);
    }
    return reply;
  };

  return {
    /**
     * Scripts the reply to the next `times` (default 1) requests that contain
     * `match`, after `delayMs`. Pass one of: `content` (with `finishReason`),
     * `refusal`, `transcript`, `status` (with `errorCode`), or `fault`
     * ('hang' or 'disconnect').
     */
    scriptReply: script => postJson('/control/scripts', script),

    /** Lists the received requests whose path or body contains `match`. */
    listRequests: match => postJson('/control/requests', { match }),
  };
};
