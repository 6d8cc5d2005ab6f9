import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import type { Calls, PlayerProps } from '../calls';

function Player({ feed, own, mirrored }: PlayerProps): ReactNode {
  useKeepAwake();
  // WebRTC alone plays through the earpiece. This takes the loudspeaker, unless earphones are plugged in.
  useEffect(() => {
    if (own) return undefined;
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  }, [own]);

  if (!(feed instanceof MediaStream)) return null;
  return (
    <RTCView
      streamURL={feed.toURL()}
      mirror={mirrored}
      zOrder={own ? 1 : 0}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const calls: Calls = {
  Player,
  capture: (source) => mediaDevices.getUserMedia(source),
  release(feed) {
    if (feed instanceof MediaStream) feed.release();
  },
  connect(iceServers, { onCandidate, onTrack, onStateChange }) {
    const peer = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    peer.addEventListener('icecandidate', onCandidate);
    peer.addEventListener('track', onTrack);
    peer.addEventListener('connectionstatechange', onStateChange);
    return peer;
  },
};
