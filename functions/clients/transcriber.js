import { AUDIO_EXTENSIONS } from '@chalkbill/core';

export const createTranscriber = endpoint => ({
  /** Returns the text spoken in the audio, or '' if the endpoint gives none. */
  async transcribeAudio({ base64, mimeType }) {
    // Endpoints detect the format from the file name's extension.
    const file = new File(
      [Buffer.from(base64, 'base64')],
      `recording.${AUDIO_EXTENSIONS[mimeType]}`,
      { type: mimeType },
    );
    const response = await endpoint.request((client, { model, signal }) =>
      client.audio.transcriptions.create(
        { model, file, response_format: 'json' },
        { signal },
      ),
    );
    return typeof response?.text === 'string' ? response.text.trim() : '';
  },
});
