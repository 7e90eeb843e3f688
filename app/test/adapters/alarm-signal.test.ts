import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { alarmSignal } from '../../src/adapters/native/alarm-signal.ts';

jest.mock('expo-audio', () => {
  const player = {
    isAtEnd: false,
    playbackCount: 0,
    async seekTo() {
      player.isAtEnd = false;
    },
    play() {
      if (!player.isAtEnd) player.playbackCount += 1;
      player.isAtEnd = true;
    },
  };
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});

test('a second alarm plays after the first has ended', async () => {
  const player = Object.assign(createAudioPlayer(), { playbackCount: 0 });

  await alarmSignal.playSound();
  await alarmSignal.playSound();

  expect(player.playbackCount).toBe(2);
});

test('the alarm plays in silent mode', async () => {
  await alarmSignal.playSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});
