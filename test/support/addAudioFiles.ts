import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeFile, FakeFileAccess } from '@/test/fakes/fakeFileAccess';

/** Picks `files` through the Audio screen's header button. */
export async function addAudioFiles(fileAccess: FakeFileAccess, files: FakeFile[]): Promise<void> {
  fileAccess.nextPickedFiles = [...files];
  const [headerButton] = screen.getAllByRole('button', { name: 'Add from device' });
  await act(async () => fireEvent.press(headerButton));
}
