import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MediaOutput } from '@/domain/audio/output';
import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';
import type { FakeFile } from '@/test/fakes/fakeFileAccess';
import { addAudioFiles } from '@/test/support/addAudioFiles';
import { advanceSeconds, openTab, press, renderApp, startMonitoring } from '@/test/support/renderApp';

const twoFiles = [createFakeAudioFile('Lullaby.mp3', 200), createFakeAudioFile('Rain.wav', 130)];

async function renderAudio(files: FakeFile[] = twoFiles) {
  const app = await renderApp();
  await openTab('Audio');
  await addAudioFiles(app.fileAccess, files);
  return app;
}

async function renderWithOutput(mediaOutput: MediaOutput) {
  const app = await renderAudio();
  app.alarmOutput.setStatus({ mediaOutput });
  await advanceSeconds(2);
  return app;
}

function getQueueTitles(): string[] {
  const optionButtons = screen.getAllByRole('button', { name: /^Options for / });
  return optionButtons.map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

async function fireAccessibilityAction(role: string, name: string, actionName: string): Promise<void> {
  const element = screen.getByRole(role, { name });
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

test('a cancelled picker leaves the empty state', async () => {
  await renderAudio([]);
  expect(screen.getByText('No lullabies yet')).toBeOnTheScreen();
});

test('an unreadable library is an error and not an empty state', async () => {
  await renderApp({ prepare: ({ keyValueStorage }) => keyValueStorage.setItem('lulltide:1:tracks', '{') });
  await openTab('Audio');
  expect(screen.getByText('Your library could not be read')).toBeOnTheScreen();
});

describe('a refused file is named with its cause', () => {
  test('when it cannot be played', async () => {
    await renderAudio([{ name: 'Notes.mp3', text: 'text' }]);
    expect(screen.getByText(/“Notes.mp3”: Can’t be played/)).toBeOnTheScreen();
  });

  test('when the disk is full', async () => {
    const { fileAccess } = await renderAudio([]);
    fileAccess.availableByteCount = 0;
    await addAudioFiles(fileAccess, twoFiles);
    expect(screen.getByText(/“Lullaby.mp3”, “Rain.wav”: There isn’t enough space/)).toBeOnTheScreen();
  });
});

describe('the queue', () => {
  test('plays a tapped track', async () => {
    const { audioPlayer } = await renderAudio();
    await press('Rain, 2:10');
    expect(audioPlayer).toMatchObject({ title: 'Rain', isPlaying: true });
  });

  test('is reordered by a screen-reader action', async () => {
    await renderAudio();
    await fireAccessibilityAction('button', 'Lullaby, 3:20', 'moveDown');
    expect(getQueueTitles()).toEqual(['Rain', 'Lullaby']);
  });

  test('restores a removed track at its index on Undo', async () => {
    await renderAudio();
    await press('Options for Lullaby');
    await press(/^Remove from queue/);
    expect(getQueueTitles()).toEqual(['Rain']);
    await press('Undo');
    expect(getQueueTitles()).toEqual(['Lullaby', 'Rain']);
  });

  test('takes a track back from the library', async () => {
    await renderAudio();
    await press('Library');
    await press('Remove Lullaby from the queue');
    await press('Add Lullaby to the queue');
    await press('Close');
    expect(getQueueTitles()).toEqual(['Rain', 'Lullaby']);
  });

  test('deletes a file only after confirmation', async () => {
    const { fileAccess } = await renderAudio();
    await press('Options for Rain');
    await press('Delete track');
    expect(fileAccess.storedFiles.size).toBe(2);
    await press('Delete');
    expect(fileAccess.storedFiles.size).toBe(1);
  });

  test('of only missing files marks them and stops', async () => {
    const { fileAccess } = await renderAudio();
    fileAccess.storedFiles.clear();
    await press('Play');
    expect(screen.getAllByText('File unavailable')).toHaveLength(2);
    expect(screen.getByText('Nothing to play')).toBeOnTheScreen();
  });
});

describe('a screen reader adjusts', () => {
  test('the position by 15 s', async () => {
    await renderAudio();
    await fireAccessibilityAction('adjustable', 'Position', 'increment');
    expect(screen.getByRole('adjustable', { name: 'Position' })).toHaveAccessibilityValue({ text: '0:15 of 3:20' });
  });

  test('the volume by 5%', async () => {
    await renderAudio();
    await fireAccessibilityAction('adjustable', 'Volume', 'decrement');
    expect(screen.getByRole('adjustable', { name: 'Volume' })).toHaveAccessibilityValue({ text: '25%' });
  });
});

describe('the output', () => {
  test('is explained when it is the phone', async () => {
    await renderAudio();
    await press(/^Mat speaker not connected; playing on phone\./);
    expect(screen.getByText('Choose the mat’s speaker')).toBeOnTheScreen();
  });

  test('is the mat once the parent confirms the speaker', async () => {
    await renderWithOutput({ kind: 'bluetooth', name: 'BT-200' });
    await press('Yes');
    await press('Play');
    expect(screen.getByText('Playing through the mat')).toBeOnTheScreen();
  });

  test('is named when it is another speaker', async () => {
    await renderWithOutput({ kind: 'bluetooth', name: 'Car' });
    await press('No');
    expect(screen.getByText('Mat speaker not connected; playing on Car.')).toBeOnTheScreen();
  });
});

describe('the sound reading', () => {
  test('comes from the mat before monitoring', async () => {
    await renderAudio();
    expect(screen.getByLabelText(/^Sound at the mat: \d+ decibels$/)).toBeOnTheScreen();
  });

  test('continues while monitoring', async () => {
    const { fileAccess } = await renderApp();
    await startMonitoring();
    await openTab('Audio');
    await addAudioFiles(fileAccess, twoFiles);
    expect(screen.getByLabelText(/^Sound at the mat: \d+ decibels$/)).toBeOnTheScreen();
  });

  test('is absent without a signal', async () => {
    const { simulatedMat } = await renderAudio();
    await act(async () => simulatedMat.setPower(false));
    await advanceSeconds(5);
    expect(screen.getByLabelText('Sound at the mat: no reading')).toBeOnTheScreen();
  });
});

test('Home shows the playing track and the remaining time', async () => {
  await renderAudio();
  await press('Play');
  await press('30 minutes', 'radio');
  await openTab('Monitor');
  expect(screen.getByRole('button', { name: 'Audio: Lullaby. Playing · stops in 30 min' })).toBeOnTheScreen();
});

test('the output is not polled while the app is in the background', async () => {
  const { services, deviceControl } = await renderAudio();
  act(() => deviceControl.setForeground(false));
  const refreshOutput = jest.spyOn(services.audio, 'refreshOutput');
  await advanceSeconds(10);
  expect(refreshOutput).not.toHaveBeenCalled();
});
