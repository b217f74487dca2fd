import { UserFacingError } from '@chalkbill/core';

const readContent = completion => {
  const choice = completion.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new UserFacingError(
      'model-refused',
      "The AI wouldn't work on this. Try describing it another way.",
    );
  }
  if (choice?.finish_reason === 'length') {
    throw new UserFacingError(
      'model-cut-off',
      "The AI's answer was cut off. Try again, or describe less at a time.",
    );
  }
  return choice?.message?.content ?? '';
};

/** Chat completions on an endpoint from createOpenAiEndpoint. */
export const createDraftingModel = endpoint => ({
  /** Resolves to the reply's `content` and the endpoint's token `usage`, if it reports any. */
  async completePrompt({ messages, responseSchema }) {
    // No temperature or token limit: servers disagree on which they accept.
    const completion = await endpoint.request((client, { model, signal }) =>
      client.chat.completions.create(
        {
          model,
          messages,
          response_format: { type: 'json_schema', json_schema: responseSchema },
        },
        { signal },
      ),
    );
    return { content: readContent(completion), usage: completion.usage };
  },
});
