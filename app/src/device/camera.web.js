import { useEffect, useRef, useState } from 'react';

const WANTED = { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1440 } };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

// `mediaDevices` is missing on pages that are not served over HTTPS.
const openStream = async () => navigator.mediaDevices.getUserMedia({ video: WANTED });

export function useCamera(isActive) {
  const [{ status, stream }, setState] = useState({ status: 'starting' });
  const [attempt, setAttempt] = useState(0);
  const videoRef = useRef(null);

  useEffect(() => {
    if (!isActive) return;
    let isWanted = true;
    const settle = (state) => isWanted && setState(state);
    const opening = openStream().then(
      (opened) => {
        opened.getVideoTracks()[0].onended = () => settle({ status: 'unavailable' });
        settle({ status: 'starting', stream: opened });
        return opened;
      },
      ({ name }) => {
        settle({ status: name === 'NotAllowedError' ? 'denied' : 'unavailable' });
      },
    );
    return () => {
      settle({ status: 'starting' });
      isWanted = false;
      opening.then((opened) => opened && stop(opened));
    };
  }, [isActive, attempt]);

  return {
    status,
    hasTorch: Boolean(stream?.getVideoTracks()[0].getCapabilities?.().torch),
    retry: () => setAttempt(attempt + 1),
    async capture() {
      const canvas = new OffscreenCanvas(videoRef.current.videoWidth, videoRef.current.videoHeight);
      canvas.getContext('2d').drawImage(videoRef.current, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    },
    feed: { stream, videoRef, onPlaying: () => setState((now) => ({ ...now, status: 'ready' })) },
  };
}

export function CameraView({ camera: { feed, hasTorch }, torch = false }) {
  const { stream, videoRef, onPlaying } = feed;

  useEffect(() => {
    videoRef.current.srcObject = stream ?? null;
  }, [stream, videoRef]);

  useEffect(() => {
    // A torch that will not switch leaves the picture as it is, which needs no message.
    if (hasTorch) {
      Promise.allSettled([stream.getVideoTracks()[0].applyConstraints({ advanced: [{ torch }] })]);
    }
  }, [stream, hasTorch, torch]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onPlaying}
      style={FILL}
    />
  );
}
