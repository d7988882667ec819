/** 32-bit FNV-1a over UTF-16 units. It notices accidents; it is no defence against forgery. */
export function checksum(text: string): number {
  let sum = 0x811c9dc5 | 0;
  for (let at = 0; at < text.length; at += 1)
    sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return sum >>> 0;
}
