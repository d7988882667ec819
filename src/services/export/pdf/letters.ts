import {isInFont} from './coverage';

const PLACEHOLDER = '□';

/** Signs that the font lacks, and that others write without loss. */
const STAND_INS: Record<string, string> = {'∓': '−/+', '⌀': 'Ø', '\t': ' '};

/** Joiners, direction marks, soft hyphens and the like, which have no shape of their own. */
const INVISIBLE = /[\p{Cf}\r]|\ufe0e|\ufe0f/gu;
const BEYOND_ASCII = /[^\n -~]/gu;

const MOST_NAMED = 40;

/** Fits one document's texts to the font, and remembers the letters that it lacks. */
export class Letters {
  private readonly missing = new Set<number>();

  readonly printable = (text: string): string =>
    text
      .normalize('NFC')
      .replace(INVISIBLE, '')
      .replace(BEYOND_ASCII, letter => {
        const codePoint = letter.codePointAt(0) ?? 0;
        if (isInFont(codePoint)) return letter;
        const standIn = STAND_INS[letter];
        if (standIn === undefined) this.missing.add(codePoint);
        return standIn ?? PLACEHOLDER;
      });

  /** Undefined while every letter could be printed. */
  get note(): string | undefined {
    if (this.missing.size === 0) return undefined;
    const codes = [...this.missing].map(
      codePoint => `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`,
    );
    const named = [...codes.slice(0, MOST_NAMED), ...(codes.length > MOST_NAMED ? ['…'] : [])];
    return `${PLACEHOLDER} stands for a character that this document’s font lacks (${named.join(', ')}). The record’s plain text and CSV have every character.`;
  }
}
