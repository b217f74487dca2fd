export const MODEL_NAME = 'chalkbill-stand-in';

export const STAND_IN_TRANSCRIPT =
  'The stand-in model cannot hear. Type what you said here.';

const transcriptionRoute = {
  parseRequest: async (rawBody, headers) => {
    const form = await new Response(rawBody, {
      headers: { 'Content-Type': headers['content-type'] },
    }).formData();
    const { file, ...fields } = Object.fromEntries(form);
    const base64 = Buffer.from(await file.arrayBuffer()).toString('base64');
    return { fields, file: { name: file.name, mimeType: file.type, base64 } };
  },

  buildReply: (_request, script) => ({
    text: script.transcript ?? STAND_IN_TRANSCRIPT,
  }),
};

export const ROUTES = new Map([
  ['/v1/audio/transcriptions', transcriptionRoute],
]);
