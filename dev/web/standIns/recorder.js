import { UserFacingError } from '@chalkbill/core';
import { createFile } from './files.js';
import { requirePermission } from './permissions.js';

const MIME_TYPE = 'audio/webm';
const METERING_INTERVAL_MS = 100;
const SILENCE_DB = -160;

let recording = null;
let player = null;

const openMicrophone = () =>
  navigator.mediaDevices
    .getUserMedia({
      // A phone's recorder meters the unprocessed signal.
      audio: {
        autoGainControl: false,
        echoCancellation: false,
        noiseSuppression: false,
      },
    })
    .catch(cause => {
      throw new UserFacingError(
        'recording-failed',
        "Couldn't start recording. Check the microphone and try again.",
        { cause },
      );
    });

/** The RMS level in dBFS. */
const measureLevel = analyser => {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const power =
    samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
};

const startRecording = async ({ onLevel }) => {
  await requirePermission('microphone');
  const stream = await openMicrophone();
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const mediaRecorder = new MediaRecorder(stream, {
    mimeType: MIME_TYPE,
    audioBitsPerSecond: 32000,
  });
  mediaRecorder.start();
  const meteringTimer = setInterval(
    () => onLevel(measureLevel(analyser)),
    METERING_INTERVAL_MS,
  );
  recording = { audioContext, mediaRecorder, meteringTimer };
};

const stopRecording = async () => {
  if (!recording) {
    throw new UserFacingError('recording-failed', 'Nothing was recorded.');
  }
  const { audioContext, mediaRecorder, meteringTimer } = recording;
  recording = null;
  clearInterval(meteringTimer);

  const { data } = await new Promise(resolve => {
    mediaRecorder.ondataavailable = resolve;
    mediaRecorder.stop();
  });
  mediaRecorder.stream.getTracks().forEach(track => track.stop());
  await audioContext.close();
  return createFile(new Blob([data], { type: MIME_TYPE }), 'recording.webm');
};

const stopPlayback = async () => {
  if (player) {
    player.ontimeupdate = null;
    player.pause();
    player = null;
  }
};

const startPlayback = async (uri, { onProgress, onEnd }) => {
  await stopPlayback();
  player = new Audio(uri);
  player.ontimeupdate = ({ target }) => onProgress(target.currentTime * 1000);
  player.onended = () => onEnd();
  await player.play().catch(cause => {
    throw new UserFacingError(
      'playback-failed',
      "Couldn't play that recording.",
      { cause },
    );
  });
};

export const recorder = {
  startRecording,
  stopRecording,
  startPlayback,
  stopPlayback,
};
