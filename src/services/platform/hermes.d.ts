/** Hermes has had this since React Native 0.74, but React Native's types leave it out. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
