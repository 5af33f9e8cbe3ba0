import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '@/test/support/renderApp';

export async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

/** Opens the sheet of the row named `rowName`, types `textsByLabel` and presses Save. */
export async function submitForm(rowName: RegExp, textsByLabel: Record<string, string>): Promise<void> {
  await press(rowName);
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  await press('Save');
}
