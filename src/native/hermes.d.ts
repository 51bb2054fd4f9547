/** Hermes implements `TextEncoder`, but React Native's global types omit it. */
declare class TextEncoder {
  encode(input: string): Uint8Array;
}
