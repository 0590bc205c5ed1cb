import {SegmentedMessage} from 'sms-segments-calculator';

export const MAX_COUNTED_SMS_SEGMENTS = 10;

// Segmenting is too slow to repeat on each keystroke of a longer text. A segment holds at most 153.
const MAX_SEGMENTED_LENGTH = MAX_COUNTED_SMS_SEGMENTS * 153;

export interface SmsLength {
  characterCount: number;
  /** Null for a text so long that it needs more than MAX_COUNTED_SMS_SEGMENTS in any encoding. */
  segmentCount: number | null;
}

export function measureSms(text: string): SmsLength {
  if (text === '') {
    return {characterCount: 0, segmentCount: 0};
  }
  if (text.length > MAX_SEGMENTED_LENGTH) {
    return {characterCount: text.length, segmentCount: null};
  }
  const message = new SegmentedMessage(text);
  return {characterCount: message.graphemes.length, segmentCount: message.segmentsCount};
}
