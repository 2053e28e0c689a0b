import type { Tone } from './colors';

const AVATAR_TONES: Tone[] = ['info', 'success', 'review', 'warning'];

/** The same name always gets the same tone, on the phone and in the back-office. */
export function getAvatarTone(name: string): Tone {
  const codeSum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'info';
}

export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
