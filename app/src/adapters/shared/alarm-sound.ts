import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import alarmSound from '../../../assets/alarm.wav';

let player: AudioPlayer | undefined;

export async function playAlarmSound(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(alarmSound);
  // A player stays at the end of its source after playback.
  await player.seekTo(0);
  player.play();
}
