import {SegmentedMessage} from 'sms-segments-calculator';

export interface SmsLength {
  characterCount: number;
  segmentCount: number;
}

export function measureSms(text: string): SmsLength {
  if (text === '') {
    return {characterCount: 0, segmentCount: 0};
  }
  const message = new SegmentedMessage(text);
  return {characterCount: message.graphemes.length, segmentCount: message.segmentsCount};
}
