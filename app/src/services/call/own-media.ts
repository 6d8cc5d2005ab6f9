import type { Calls, Facing, MediaFeed } from '../../device/calls';

// Enough to show a rash, and light enough for 3G.
const PICTURE = { width: 640, height: 480, frameRate: 15 };

/** This phone's microphone and camera. Either is absent when it was refused, and the call goes on without it. */
export class OwnMedia {
  microphone?: MediaFeed | undefined;
  camera?: MediaFeed | undefined;
  private closed = false;

  constructor(private readonly calls: Calls) {}

  /** Asks for whichever is missing. */
  async open(facingMode: Facing): Promise<void> {
    this.microphone ??= await this.capture({ audio: true });
    this.camera ??= await this.capture({ video: { ...PICTURE, facingMode } });
  }

  async turnCamera(facingMode: Facing): Promise<void> {
    // Most phones cannot open both cameras at once.
    if (this.camera) this.calls.release(this.camera);
    this.camera = undefined;
    this.camera = await this.capture({ video: { ...PICTURE, facingMode } });
  }

  send({ microphone, camera }: { microphone: boolean; camera: boolean }): void {
    for (const track of this.microphone?.getTracks() ?? []) track.enabled = microphone;
    for (const track of this.camera?.getTracks() ?? []) track.enabled = camera;
  }

  close(): void {
    this.closed = true;
    for (const feed of [this.microphone, this.camera]) if (feed) this.calls.release(feed);
    this.microphone = this.camera = undefined;
  }

  private async capture(source: Parameters<Calls['capture']>[0]): Promise<MediaFeed | undefined> {
    if (this.closed) return undefined;
    const feed = await this.calls.capture(source).catch(() => undefined);
    if (!feed || !this.closed) return feed;
    // The call ended while the permission was being asked.
    this.calls.release(feed);
    return undefined;
  }
}
