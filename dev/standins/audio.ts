import type { AudioPlayer, AudioRecorder } from '../../src/shared/ports';
import { useSimulator } from '../simulator';
import { fileSystem, writeBlob } from './fileSystem';

const PROGRESS_INTERVAL_MS = 100;

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.max(20 * Math.log10(Math.max(...samples.map(Math.abs))), -160);
}

let finishRecording: (() => Promise<void>) | null = null;

export const recorder: AudioRecorder = {
  format: { extension: 'webm', mimeType: 'audio/webm' },
  requestPermission: async () => (useSimulator.getState().microphoneAllowed ? 'granted' : 'denied'),
  async start(path, onProgress) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const mediaRecorder = new MediaRecorder(stream);
    const recordedBlob = new Promise<Blob>((resolve) => {
      mediaRecorder.ondataavailable = ({ data }) => resolve(data);
    });
    mediaRecorder.start();
    const startedAt = Date.now();
    const timer = setInterval(
      () => onProgress({ durationMs: Date.now() - startedAt, levelDb: measureLevelDb(analyser) }),
      PROGRESS_INTERVAL_MS,
    );

    finishRecording = async () => {
      clearInterval(timer);
      mediaRecorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      await audioContext.close();
      await writeBlob(path, await recordedBlob);
    };
  },
  stop: async () => finishRecording?.(),
};

const audio = new Audio();

export const player: AudioPlayer = {
  start(path, { onProgress, onEnd }) {
    audio.src = fileSystem.toUri(path);
    audio.ontimeupdate = () => onProgress(audio.currentTime * 1000, audio.duration * 1000);
    audio.onended = onEnd;
    return audio.play();
  },
  pause: async () => audio.pause(),
  resume: () => audio.play(),
  async seek(positionMs) {
    audio.currentTime = positionMs / 1000;
  },
  stop: async () => audio.pause(),
};
