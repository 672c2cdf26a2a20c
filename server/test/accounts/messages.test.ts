import {readdirSync, readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {composeMail} from '../../src/messages/composeMail';
import {translate} from '../../src/messages/translate';

type Wording = string | {[key: string]: Wording};

/** Each key, with the placeholders of its sentence. */
function outline(wording: Wording, path: string): string[] {
  return typeof wording === 'string'
    ? [`${path} ${[...new Set(wording.match(/{{.+?}}/g))].sort()}`]
    : Object.entries(wording).flatMap(([key, inner]) =>
        outline(inner, `${path}.${key}`),
      );
}

function outlineOf(language: string): string[] {
  const folder = new URL(
    `../../src/messages/locales/${language}/`,
    import.meta.url,
  );
  return readdirSync(folder)
    .flatMap(file =>
      outline(JSON.parse(readFileSync(new URL(file, folder), 'utf8')), file),
    )
    .sort();
}

describe('the server’s messages', () => {
  it('have the same keys and placeholders in English and Spanish', () => {
    expect(outlineOf('en')).toContain('accounts.json.code.code {{code}}');
    expect(outlineOf('es')).toEqual(outlineOf('en'));
  });

  it.each([
    '{{unit}}',
    '{{- unit}}',
    '$t(accounts:code.subject)',
    "$& $' $$",
    'R&D <b>/',
  ])('leave the value %s as it is', role => {
    expect(
      translate('en')('accounts:invite.roleOnUnit', {
        role,
        unit: 'HQ',
        lng: 'es',
      }),
    ).toBe(`Your role: ${role}, HQ.`);
  });

  it('keep people’s text out of a mail’s headers and markup', () => {
    const mail = composeMail({
      to: 'sam@example.com',
      subject: 'Yard\r\nBcc: other@example.com',
      paragraphs: ['<b>Smith & Sons</b>'],
      link: {label: '<Open>', url: 'https://example.com/?a="1"&b=2'},
    });
    expect(mail.subject).toBe('Yard Bcc: other@example.com');
    expect(mail.text).toBe(
      '<b>Smith & Sons</b>\n\n<Open>:\nhttps://example.com/?a="1"&b=2\n',
    );
    expect(mail.html).toContain('<p>&lt;b&gt;Smith &amp; Sons&lt;/b&gt;</p>');
    expect(mail.html).toContain(
      '<a href="https://example.com/?a=&quot;1&quot;&amp;b=2">&lt;Open&gt;</a>',
    );
  });
});
