import type { Calls, PlayerProps } from '@furasira/app/src/device/calls';
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

function Player({ feed, own, mirrored }: PlayerProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current && feed instanceof MediaStream) video.current.srcObject = feed;
  }, [feed]);
  return (
    <video
      ref={video}
      autoPlay
      playsInline
      aria-hidden
      muted={own}
      style={{ ...FILL, scale: mirrored ? '-1 1' : undefined }}
    />
  );
}

export const calls: Calls = {
  Player,
  capture: (source) => navigator.mediaDevices.getUserMedia(source),
  release(feed) {
    if (feed instanceof MediaStream) for (const track of feed.getTracks()) track.stop();
  },
  connect(iceServers, { onCandidate, onTrack, onStateChange }) {
    const peer = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    peer.onicecandidate = onCandidate;
    peer.ontrack = onTrack;
    peer.onconnectionstatechange = onStateChange;
    return peer;
  },
};
