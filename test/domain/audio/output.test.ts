import { getOutputKind, type MediaOutput, type OutputKind } from '@/domain/audio/output';

const knownSpeakers = [
  { name: 'BT-200', isMat: true },
  { name: 'Car', isMat: false },
];

test.each<[MediaOutput['kind'], string | null, OutputKind]>([
  ['phoneSpeaker', null, 'phone'],
  ['wired', 'Headphones', 'otherDevice'],
  ['unknown', null, 'unknown'],
  ['bluetooth', null, 'unknown'],
  ['bluetooth', 'Mat 7', 'mat'],
  ['bluetooth', 'BT-200', 'mat'],
  ['bluetooth', 'Car', 'otherDevice'],
  ['bluetooth', 'Earbuds', 'unconfirmedSpeaker'],
])('a %s output named %s is classified as %s', (kind, name, expectedKind) => {
  expect(getOutputKind({ kind, name }, knownSpeakers, 'Mat 7')).toBe(expectedKind);
});
