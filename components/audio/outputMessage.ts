import type { AudioOutput } from '@/hooks/useAudioOutput';

export function getOutputMessage({ kind, deviceName }: AudioOutput): string {
  switch (kind) {
    case 'mat':
      return 'The mat’s speaker is connected.';
    case 'phone':
      return 'Mat speaker not connected; playing on phone.';
    case 'otherDevice':
      return `Mat speaker not connected; playing on ${deviceName ?? 'headphones'}.`;
    case 'unconfirmedSpeaker':
      return `Playing on ${deviceName}.`;
    default:
      return 'Lulltide can’t tell which speaker is connected.';
  }
}
