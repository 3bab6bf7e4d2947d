import type { ServerEvent } from '@airfield/domain/realtime/events';
import type { ApiClient } from './apiClient.ts';

export interface EventStream {
  /** Every event received so far, in order. */
  events: ServerEvent[];
  /** Resolves with the first event, past or future, that has all the `expected` fields. */
  waitForEvent: (expected: Record<string, unknown>) => Promise<ServerEvent>;
  /** Resolves with the close code. */
  closed: Promise<number>;
  close: () => void;
}

export function connectEventStream({ serverUrl, airportId, tokens }: ApiClient): EventStream {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/airports/${airportId}/events`);
  const events: ServerEvent[] = [];
  socket.addEventListener('open', () => socket.send(JSON.stringify({ accessToken: tokens.accessToken })));
  socket.addEventListener('message', ({ data }) => events.push(JSON.parse(data as string) as ServerEvent));

  async function waitForEvent(expected: Record<string, unknown>): Promise<ServerEvent> {
    const event = events.find((candidate) =>
      Object.entries(expected).every(([key, value]) => Reflect.get(candidate, key) === value),
    );
    if (event) return event;
    await new Promise((resolve) => socket.addEventListener('message', resolve, { once: true }));
    return waitForEvent(expected);
  }

  const closed = new Promise<number>((resolve) =>
    socket.addEventListener('close', ({ code }) => resolve(code)),
  );
  return { events, waitForEvent, closed, close: () => socket.close() };
}

/** Connects and waits until the server is ready to send changes. */
export async function subscribeToEvents(client: ApiClient): Promise<EventStream> {
  const stream = connectEventStream(client);
  await stream.waitForEvent({ type: 'ready' });
  return stream;
}
