import { STAND_IN_TRANSCRIPT, answerDraft } from './answerDraft.js';
import { answerRevision } from './answerRevision.js';

export const MODEL_NAME = 'chalkbill-stand-in';

const answerPrompt = ({ messages, response_format: responseFormat }) => {
  const [dataPart, ...photoParts] = messages.at(-1).content;
  const job = JSON.parse(dataPart.text);
  return responseFormat.json_schema.name === 'revision'
    ? answerRevision(job)
    : answerDraft(job, { photoCount: photoParts.length });
};

const buildMessage = (body, { refusal = null, content }) => {
  if (refusal) {
    return { role: 'assistant', content: null, refusal };
  }
  const answer = content ?? answerPrompt(body);
  const text = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return { role: 'assistant', content: text, refusal };
};

// It has no tokenizer, so its completions report no usage.
const chatRoute = {
  parseRequest: rawBody => ({ body: JSON.parse(rawBody) }),

  buildReply: ({ body }, script) => ({
    object: 'chat.completion',
    model: MODEL_NAME,
    choices: [
      {
        index: 0,
        message: buildMessage(body, script),
        finish_reason: script.finishReason ?? 'stop',
      },
    ],
  }),
};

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
  ['/v1/chat/completions', chatRoute],
  ['/v1/audio/transcriptions', transcriptionRoute],
]);
