import { act, fireEvent, screen } from '@testing-library/react-native';

import { version } from '@/package.json';
import { PALETTES } from '@/constants/colors';
import { advanceSeconds, openTab, pickDate, press, renderApp, startMonitoring } from '@/test/support/renderApp';

import { renderSettings, submitForm } from './settingsSupport';

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

async function selectChoice(rowName: RegExp, choiceName: RegExp): Promise<void> {
  await press(rowName);
  await press(choiceName, 'radio');
}

describe('alarm limits', () => {
  it('shows saved limits in their rows', async () => {
    await renderSettings();
    await submitForm(/^Slow breathing/, { 'Slow limit': '18', 'Fast limit': '80', 'No-breathing delay': '15' });
    expect(screen.getAllByRole('button', { name: /, (Below 18|Above 80|After 15 s)$/ })).toHaveLength(3);
  });

  it('applies a shorter delay to the running session', async () => {
    const { simulatedMat, alarmOutput } = await renderApp();
    await startMonitoring();
    await openTab('Settings');
    await submitForm(/^No breathing/, { 'No-breathing delay': '10' });

    simulatedMat.setBreathingRate(0);
    await advanceSeconds(12);

    expect(alarmOutput.soundingAlarm).toMatchObject({ title: 'No breathing' });
  });

  it('resets to the defaults', async () => {
    const { services } = await renderSettings();
    await submitForm(/^Slow breathing/, { 'Slow limit': '12', 'Fast limit': '90', 'No-breathing delay': '30' });

    await press(/^Fast breathing/);
    await press('Reset to defaults');
    await press('Save');

    expect(services.settings.store.getState().settings).toMatchObject({ slowBpm: 20, fastBpm: 70, apneaSeconds: 20 });
  });

  it('asks before discarding a reset that is not saved', async () => {
    await renderSettings();
    await submitForm(/^Slow breathing/, { 'Slow limit': '12' });

    await press(/^Slow breathing/);
    await press('Reset to defaults');
    await press('Close');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('clears the order error when the other field corrects it', async () => {
    await renderSettings();
    await submitForm(/^Slow breathing/, { 'Slow limit': '40', 'Fast limit': '40' });

    await act(async () => fireEvent.changeText(screen.getByLabelText('Fast limit'), '60'));

    expect(screen.queryByText('Slow limit must be below fast limit.')).toBeNull();
  });

  it('keeps a limit whose write fails and reports the failure', async () => {
    const { keyValueStorage } = await renderSettings();
    keyValueStorage.remainingWriteCount = 0;

    await submitForm(/^Slow breathing/, { 'Slow limit': '18' });

    expect(getRow('Slow breathing, Below 18')).toBeOnTheScreen();
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });

  it('sets the toddler limit with one tap once the baby is 12 months old', async () => {
    await renderSettings();
    await press(/^Edit baby/);
    await pickDate('Birth date', new Date(2026, 0, 11));
    await press('Save');

    await press('Set slow limit to 15');

    expect(getRow('Slow breathing, Below 15')).toBeOnTheScreen();
  });
});

describe('alarm sound', () => {
  it('previews a sound when it is chosen', async () => {
    const { alarmOutput } = await renderSettings();
    await selectChoice(/^Alarm sound/, /^Bells/);
    expect(alarmOutput.soundingAlarm).toMatchObject({ sound: 'bells' });
  });

  it('stops the preview when the sheet closes', async () => {
    const { alarmOutput } = await renderSettings();
    await selectChoice(/^Alarm sound/, /^Bells/);
    await press('Done');
    expect(alarmOutput.soundingAlarm).toBeNull();
  });

  it('tests the chosen sound', async () => {
    const { alarmOutput } = await renderSettings();
    await selectChoice(/^Alarm sound/, /^Siren/);
    await press('Done');

    await press('Play test alarm');

    expect(alarmOutput.soundingAlarm).toMatchObject({ sound: 'siren', shouldRaiseVolume: true });
  });

  it('stops a test early', async () => {
    const { alarmOutput } = await renderSettings();
    await press('Play test alarm');
    await press('Stop test alarm');
    expect(alarmOutput.soundingAlarm).toBeNull();
  });

  it('leaves the volume alone with the override off', async () => {
    const { alarmOutput } = await renderSettings();
    await act(async () => fireEvent(screen.getByRole('switch', { name: 'Volume override' }), 'valueChange', false));

    await press('Play test alarm');

    expect(alarmOutput.soundingAlarm).toMatchObject({ shouldRaiseVolume: false });
  });

  it('says when the phone cannot raise the volume', async () => {
    await renderSettings({ prepare: ({ alarmOutput }) => alarmOutput.setStatus({ canRaiseVolume: false }) });
    expect(screen.getByText(/does not let apps raise the volume/)).toBeOnTheScreen();
  });
});

describe('emergency number', () => {
  it('is preset from the region', async () => {
    await renderSettings({ prepare: ({ deviceControl }) => (deviceControl.locale.regionCode = 'AU') });
    expect(getRow('Emergency number, 000')).toBeOnTheScreen();
  });

  it('is dialled from the apnea alarm after an edit', async () => {
    const { simulatedMat, deviceControl } = await renderSettings();
    await submitForm(/^Emergency number/, { 'Number to call': '1 44' });
    await openTab('Monitor');
    await startMonitoring();
    simulatedMat.setBreathingRate(0);
    await advanceSeconds(23);

    await press('Call 144');

    expect(deviceControl.dialledNumbers).toEqual(['144']);
  });
});

describe('wake sensitivity and notices', () => {
  it('saves the wake sensitivity', async () => {
    const { services } = await renderSettings();
    await selectChoice(/^Wake sensitivity/, /^High/);
    expect(services.settings.store.getState().settings.wakeSensitivity).toBe('high');
  });

  it.each([
    ['Baby not on mat', 'isOffMatNoticeEnabled'],
    ['Room too cold or warm', 'isRoomNoticeEnabled'],
  ])('switches off the notice "%s"', async (name, settingName) => {
    const { services } = await renderSettings();
    await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', false));
    expect(services.settings.store.getState().settings[settingName]).toBe(false);
  });

  it('stores a room range typed in Fahrenheit as Celsius', async () => {
    const { services } = await renderSettings();
    await press('Fahrenheit', 'radio');
    await submitForm(/^Room range/, { 'Lowest (°F)': '59', 'Highest (°F)': '77' });
    expect(services.settings.store.getState().settings).toMatchObject({ roomMinC: 15, roomMaxC: 25 });
  });
});

describe('display', () => {
  it('shows the room temperature on Home in the chosen unit', async () => {
    await renderSettings();
    await press('Fahrenheit', 'radio');
    await openTab('Monitor');
    expect(screen.getByText(/66\.9 °F/)).toBeOnTheScreen();
  });

  it.each([
    ['Dark,', '12:00', 'dark'],
    ['Light,', '23:00', 'light'],
    ['System,', '23:00', 'light'],
    ['Dark at night,', '23:00', 'dark'],
  ])('draws the appearance "%s" at %s in %s', async (choiceName, time, expectedScheme) => {
    await renderSettings({ now: `2027-01-11T${time}:00` });
    await selectChoice(/^Appearance/, new RegExp(`^${choiceName}`));
    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
      color: PALETTES[expectedScheme].textStrong,
    });
  });
});

describe('baby, report and notice', () => {
  it('shows an edited name in the header', async () => {
    await renderSettings();
    await submitForm(/^Edit baby/, { Name: ' Noor ' });
    expect(screen.getByText('Noor')).toBeOnTheScreen();
  });

  it.each([7, 30])('shares the PDF of the last %i days', async (dayCount) => {
    const { fileAccess } = await renderSettings();
    await press(`Share the last ${dayCount} days`);
    expect(fileAccess.sharedFiles).toMatchObject([
      { mimeType: 'application/pdf', text: expect.stringContaining(`${dayCount} days`) },
    ]);
  });

  it('reports a PDF that could not be shared', async () => {
    const { fileAccess } = await renderSettings();
    fileAccess.isShareFailing = true;
    await press('Share the last 7 days');
    expect(screen.getByText('The PDF could not be shared. Try again.')).toBeOnTheScreen();
  });

  it('shows the safety notice with the app version', async () => {
    await renderSettings();
    await press(/^Safety notice/);
    expect(screen.getByText(`Lulltide ${version}`)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'What a mat cannot detect' })).toBeOnTheScreen();
  });
});
