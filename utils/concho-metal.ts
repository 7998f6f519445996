import type { ConchoMetal } from '@/constants/theme';

/** Returns the metal that a badge's level or a medal's title names. Both are free text. */
export function getConchoMetal(text: string | null): ConchoMetal {
  if (/gold/i.test(text ?? '')) return 'gold';
  return /bronze/i.test(text ?? '') ? 'bronze' : 'silver';
}
