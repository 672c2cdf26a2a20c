import escapeHtml from 'escape-html';
import type {Mail} from '../senders';

export interface Link {
  label: string;
  url: string;
}

/** All plain text. */
interface MailContent {
  to: string;
  subject: string;
  paragraphs: string[];
  earlierLinks?: Link[];
  link?: Link;
}

/** A line break in a name must not start a header or pass for a paragraph of ours. */
function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function composeMail({
  to,
  subject,
  paragraphs,
  earlierLinks = [],
  link,
}: MailContent): Mail {
  const text = paragraphs.map(oneLine);
  const html = text.map(paragraph => escapeHtml(paragraph));
  for (const {label, url} of earlierLinks.concat(link ?? [])) {
    text.push(`${oneLine(label)}:\n${url}`);
    html.push(`<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`);
  }
  return {
    to,
    subject: oneLine(subject),
    text: `${text.join('\n\n')}\n`,
    html: [
      '<!doctype html>',
      '<html><body style="font-family: sans-serif; font-size: 16px; line-height: 1.5">',
      ...html.map(paragraph => `<p>${paragraph}</p>`),
      '</body></html>',
    ].join('\n'),
  };
}
