const MOST_CHARACTERS = 60;

/**
 * A name that is safe in any file system and inside a URL: ASCII letters, digits and hyphens.
 * It starts with `kind`, so it is never empty, hidden or a reserved word.
 */
export function fileName(kind: string, title: string, extension: string): string {
  const words =
    title
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[a-z0-9]+/gi) ?? [];
  return `${[kind, ...words].join('-').slice(0, MOST_CHARACTERS).replace(/-$/, '')}.${extension}`;
}
