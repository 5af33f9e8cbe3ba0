import { screen } from '@testing-library/react-native';

import { renderSettings, submitForm } from '@/test/app/settingsSupport';

it('check 8: refuses a slow limit of 50 with a fast limit of 45', async () => {
  const { services } = await renderSettings();

  await submitForm(/^Slow breathing/, { 'Slow limit': '50', 'Fast limit': '45' });

  expect(screen.getByRole('alert', { name: 'Slow limit must be below fast limit.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Slow limit')).toHaveDisplayValue('50');
  expect(services.settings.store.getState().settings).toMatchObject({ slowBpm: 20, fastBpm: 70 });
});
