import { z } from 'zod';

export interface MediaOutput {
  kind: 'phoneSpeaker' | 'bluetooth' | 'wired' | 'unknown';
  name: string | null;
}

/** The parent's answer to whether a Bluetooth speaker is the mat. */
export const knownSpeakerSchema = z.object({ name: z.string(), isMat: z.boolean() });
export type KnownSpeaker = z.infer<typeof knownSpeakerSchema>;

export type OutputKind = 'mat' | 'phone' | 'unconfirmedSpeaker' | 'otherDevice' | 'unknown';

/** An answer in `knownSpeakers` takes precedence over a speaker name that equals `matName`. */
export function getOutputKind(
  { kind, name }: MediaOutput,
  knownSpeakers: readonly KnownSpeaker[],
  matName: string | null,
): OutputKind {
  if (kind === 'phoneSpeaker') return 'phone';
  if (kind === 'wired') return 'otherDevice';
  if (kind === 'unknown' || name === null) return 'unknown';
  const knownSpeaker = knownSpeakers.find((speaker) => speaker.name === name);
  if (knownSpeaker) return knownSpeaker.isMat ? 'mat' : 'otherDevice';
  return name === matName ? 'mat' : 'unconfirmedSpeaker';
}
