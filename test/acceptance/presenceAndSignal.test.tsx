import { act, screen } from '@testing-library/react-native';

import { queryAlarmTitle, readSavedSession } from '@/test/support/monitoringQueries';
import { advanceSeconds, renderMonitoringApp } from '@/test/support/renderApp';

test('check 4: presence false shows "Baby not on mat" and raises no alarm', async () => {
  const { simulatedMat, alarmOutput } = await renderMonitoringApp();
  simulatedMat.playScenario('offMat');
  await advanceSeconds(45);
  expect(screen.getByLabelText('Status: Baby not on mat')).toBeOnTheScreen();
  expect(alarmOutput.startHistory).toEqual([]);
});

test('check 5: motion 120 for 25 s raises the wake alert and saves an awake segment', async () => {
  const { simulatedMat, alarmOutput, keyValueStorage } = await renderMonitoringApp();
  simulatedMat.playScenario('wake');
  await advanceSeconds(25);
  expect(queryAlarmTitle()).toBe('Woke up');
  expect(alarmOutput.soundingAlarm).toMatchObject({ sound: 'wake' });
  await advanceSeconds(60);
  const { segments } = await readSavedSession(keyValueStorage);
  expect(segments.map(({ kind }) => kind)).toEqual(['asleep', 'awake']);
});

test('check 6: a mat that is powered off alarms within 6 s, and is Normal again once powered on', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  await act(async () => simulatedMat.setPower(false));
  await advanceSeconds(6);
  expect(queryAlarmTitle()).toBe('Mat disconnected');
  await act(async () => simulatedMat.setPower(true));
  await advanceSeconds(15);
  expect(queryAlarmTitle()).toBeNull();
  expect(screen.getByLabelText('Status: Normal')).toBeOnTheScreen();
});

test('a connected but silent mat leaves no reading or waveform on screen', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  simulatedMat.playScenario('silent');
  await advanceSeconds(3);
  for (const label of ['Status: No signal', 'Breathing rate unknown', /^Room: unknown/, 'Sound: unknown']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('img', { name: /waveform/ })).toBeNull();
});

test('a baby put back after 25 min is monitored again without a tap', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  simulatedMat.setPresence(false);
  await advanceSeconds(25 * 60);
  simulatedMat.setPresence(true);
  await advanceSeconds(40);
  expect(screen.getByLabelText('Status: Normal')).toBeOnTheScreen();
  simulatedMat.setBreathingRate(0);
  await advanceSeconds(21);
  expect(queryAlarmTitle()).toBe('No breathing');
});
