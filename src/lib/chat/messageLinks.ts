import { normalizeDigits } from '@/lib/digits';
import { normalizePhone } from '@/lib/phone';
import { isolateLeftToRight } from '@/lib/textDirection';

/** Ends before a bidirectional control character, and before the sentence's own punctuation. */
const URL_PATTERN =
  /https?:\/\/[^\s<>"«»\u200E\u200F\u202A-\u202E\u2066-\u2069]*[\w/=#\u0621-\u0669-]/;
/** A number needs its prefix, which a price never has. Only Saudi numbers have a fixed length. */
const PHONE_PATTERN = /(?:\+966|\b00966|\b0)(?:[ \u00A0-]?\d){9}\b|\+\d(?:[ \u00A0-]?\d){7,14}/;
const LINK_PATTERN = new RegExp(`(${URL_PATTERN.source})|${PHONE_PATTERN.source}`, 'g');

interface MessageSegment {
  text: string;
  url?: string;
}

/**
 * Splits `text` around its web addresses and phone numbers. A phone is isolated and written in
 * Latin digits, because an Arabic sentence would otherwise reverse the order of its groups.
 */
export function splitMessageText(text: string): MessageSegment[] {
  const segments: MessageSegment[] = [];
  let offset = 0;
  for (const match of normalizeDigits(text).matchAll(LINK_PATTERN)) {
    const [matchedText, url] = match;
    const endIndex = match.index + matchedText.length;
    const link = url
      ? buildWebLink(text.slice(match.index, endIndex))
      : buildPhoneLink(matchedText);
    if (!link) continue;
    segments.push({ text: text.slice(offset, match.index) }, link);
    offset = endIndex;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text);
}

/** `text` on one line, with its links in the order in which a thread shows them. */
export function formatMessagePreview(text: string): string {
  return splitMessageText(text.replace(/\s+/g, ' '))
    .map((segment) => segment.text)
    .join('');
}

function buildWebLink(url: string): MessageSegment {
  return { text: isolateLeftToRight(url), url };
}

function buildPhoneLink(text: string): MessageSegment | null {
  const phone = normalizePhone(text);
  if (!phone) return null;
  return { text: isolateLeftToRight(text.replaceAll(' ', '\u00A0')), url: `tel:${phone}` };
}
