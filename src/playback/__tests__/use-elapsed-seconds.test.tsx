import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { PlaybackProvider, useLoadedTrack } from '../playback-provider';
import { useElapsedSeconds } from '../use-elapsed-seconds';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createStatus = (elapsedMs) => ({
  nowPlaying: { playState: 'playing', title: 'Track', totalMs: 60_000, elapsedMs },
  receivedAtMs: Date.now(),
});

function renderPlaybackHook(useValue) {
  const store = createStore(() => createStatus(10_400));
  const wrapper = ({ children }) => (
    <PlaybackProvider value={{ store }}>{children}</PlaybackProvider>
  );
  return { store, ...renderHook(useValue, { wrapper, initialProps: true }) };
}

test('the elapsed time changes as each second of the track begins', () => {
  const { result } = renderPlaybackHook(useElapsedSeconds);
  act(() => jest.advanceTimersByTime(599));
  expect(result.current).toBe(10);
  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe(11);
});

test('the elapsed time stands still while hidden and catches up when shown', () => {
  const { result, rerender } = renderPlaybackHook(useElapsedSeconds);
  rerender(false);
  act(() => jest.advanceTimersByTime(20_000));
  expect(result.current).toBe(10);
  rerender(true);
  expect(result.current).toBe(30);
});

test('a status that only moves the position leaves the loaded track identical', () => {
  const { store, result } = renderPlaybackHook(useLoadedTrack);
  const track = result.current;
  act(() => store.setState(createStatus(11_400)));
  expect(result.current).toBe(track);
});
