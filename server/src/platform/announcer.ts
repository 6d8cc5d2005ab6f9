import type { Topic } from '@furasira/contract/events';
import type { Realtime, Room } from './realtime';

const GATHERING_MS = 25;

export interface Announcer {
  announce: (topic: Topic, rooms: Room[]) => void;
  /** Sends what has gathered, as a process must before it stops. */
  flush: () => void;
}

/** Each event costs a NOTIFY and a reload, so news gathers for a moment, and rooms with the same news share one. */
export function createAnnouncer(realtime: Realtime): Announcer {
  const news = new Map<Room, Set<Topic>>();
  let timer: NodeJS.Timeout | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    const events = new Map<string, { topics: Topic[]; rooms: Room[] }>();
    for (const [room, [...topics]] of news) {
      const event = events.get(topics.join()) ?? { topics, rooms: [] };
      event.rooms.push(room);
      events.set(topics.join(), event);
    }
    news.clear();
    for (const { topics, rooms } of events.values()) realtime.to(rooms).emit('changed', topics);
  }

  function announce(topic: Topic, rooms: Room[]): void {
    for (const room of rooms) news.set(room, (news.get(room) ?? new Set<Topic>()).add(topic));
    timer ??= setTimeout(flush, GATHERING_MS);
  }

  return { announce, flush };
}
