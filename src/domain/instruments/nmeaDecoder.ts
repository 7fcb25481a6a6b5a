import { parseNmeaSentence } from './parseNmeaSentence';
import type { InstrumentReading, StreamDecoder } from './reading';

const MAX_SENTENCE_LENGTH = 120;
/** The length of `*hh`. */
const CHECKSUM_SUFFIX_LENGTH = 3;

/** Returns the XOR of the characters between `$` and `*`, as two upper-case hex digits. */
export function computeNmeaChecksum(body: string): string {
  let checksum = 0;
  for (let index = 0; index < body.length; index += 1) checksum ^= body.charCodeAt(index);
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

function decodeSentence(sentence: string): InstrumentReading | null {
  const [body, checksum] = sentence.slice(1).split('*');
  return checksum.toUpperCase() === computeNmeaChecksum(body) ? parseNmeaSentence(body) : null;
}

/**
 * Decodes TruPulse (`$PLTIT`) and Haglöf (`$PHGF`) sentences. It frames them from `$` to `*hh`,
 * because a Haglöf does not always send a line end. Every `$` restarts the frame.
 */
export function createNmeaDecoder(): StreamDecoder {
  let sentence = '';

  return {
    decodeChunk(bytes) {
      const readings: InstrumentReading[] = [];
      for (const byte of bytes) {
        const character = String.fromCharCode(byte);
        if (character === '$') sentence = character;
        else if (sentence.length > MAX_SENTENCE_LENGTH) sentence = '';
        else if (sentence !== '') sentence += character;

        if (sentence[sentence.length - CHECKSUM_SUFFIX_LENGTH] === '*') {
          const reading = decodeSentence(sentence);
          if (reading) readings.push(reading);
          sentence = '';
        }
      }
      return readings;
    },
  };
}
