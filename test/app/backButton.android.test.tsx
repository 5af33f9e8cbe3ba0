import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { queryAlarmTitle } from '@/test/support/monitoringQueries';
import { advanceSeconds, press, renderMonitoringApp } from '@/test/support/renderApp';

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress', { timeStamp: performance.now() }));
}

test('the back button closes a dialog', async () => {
  await renderMonitoringApp();
  await press('Stop');
  await pressBack();
  expect(screen.queryByText('Stop monitoring?')).toBeNull();
});

test('the back button does not dismiss an alarm', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  simulatedMat.setBreathingRate(0);
  await advanceSeconds(21);
  await pressBack();
  expect(queryAlarmTitle()).toBe('No breathing');
});
