import type { IceCandidate, IceServer } from '@furasira/contract/rules/calls';
import type { ComponentType } from 'react';

// The part of the WebRTC standard that a call uses, which react-native-webrtc and browsers both have.

interface MediaTrack {
  enabled: boolean;
}

export interface MediaFeed {
  getTracks(): MediaTrack[];
}

export interface TrackSender {
  replaceTrack(track: MediaTrack | null): Promise<void>;
}

export interface StatsEntry {
  type: string;
  fractionLost?: number;
  roundTripTime?: number;
  availableOutgoingBitrate?: number;
}

export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addTrack(track: MediaTrack, feed: MediaFeed): TrackSender;
  addTransceiver(kind: 'audio' | 'video', init: { direction: 'recvonly' }): unknown;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<{ forEach(visit: (entry: StatsEntry) => void): void }>;
  close(): void;
}

export interface PeerEvents {
  onCandidate: (event: { candidate: (Partial<IceCandidate> & { candidate: string }) | null }) => void;
  onTrack: (event: { streams: readonly MediaFeed[] }) => void;
  onStateChange: () => void;
}

export type Facing = 'user' | 'environment';

export interface PlayerProps {
  feed: MediaFeed;
  /** The caller's own picture: silent, and drawn above the other. */
  own?: boolean;
  mirrored?: boolean;
}

export interface Calls {
  /** Rejects when the permission is refused, or the phone has no such device. */
  capture: (
    source:
      { audio: true } | { video: { facingMode: Facing; width: number; height: number; frameRate: number } },
  ) => Promise<MediaFeed>;
  release: (feed: MediaFeed) => void;
  connect: (iceServers: IceServer[], events: PeerEvents) => PeerConnection;
  /** Fills its parent. */
  Player: ComponentType<PlayerProps>;
}
