import { screen } from '@testing-library/react-native';

import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';
import { addAudioFiles } from '@/test/support/addAudioFiles';
import { advanceSeconds, openTab, press, renderApp, startMonitoring } from '@/test/support/renderApp';

async function playTwoFiles({ fileAccess }: Awaited<ReturnType<typeof renderApp>>): Promise<void> {
  await openTab('Audio');
  await addAudioFiles(fileAccess, [createFakeAudioFile('Lullaby.mp3', 200), createFakeAudioFile('Rain.wav', 130)]);
  await press('Play');
}

describe('check 10: audio', () => {
  test('playback of two files stops 15 min after a 15-minute timer is set', async () => {
    const app = await renderApp();
    await playTwoFiles(app);
    await press('15 minutes', 'radio');

    await advanceSeconds(15 * 60 - 1);
    expect(screen.getByText('0:01 left')).toBeOnTheScreen();
    expect(app.audioPlayer.isPlaying).toBe(true);

    await advanceSeconds(1);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(app.audioPlayer.isPlaying).toBe(false);
  });

  test('an alarm ducks the audio until it is acknowledged', async () => {
    const app = await renderApp();
    await startMonitoring();
    await playTwoFiles(app);

    app.simulatedMat.setBreathingRate(0);
    await advanceSeconds(25);
    expect(app.audioPlayer.isPlaying).toBe(true);
    expect(app.audioPlayer.volume).toBeCloseTo(0.045);

    await press('Acknowledge');
    expect(app.audioPlayer.volume).toBe(0.3);
  });
});
