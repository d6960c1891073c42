import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

const messagesIn = locale => JSON.parse(readFileSync(new URL(`../../public/_locales/${locale}/messages.json`, import.meta.url), 'utf8'));
const shapeOf = messages => Object.entries(messages).map(([name, { message }]) => [name, message.match(/\$\d/g)]);

it.each(['es', 'pt_BR'])('%s has every message, with the same blanks to fill', locale => {
    expect(shapeOf(messagesIn(locale))).toEqual(shapeOf(messagesIn('en')));
});

it.each(['en', 'es', 'pt_BR'])('the name and description in %s fit the stores', locale => {
    expect(messagesIn(locale).name.message.length).toBeLessThanOrEqual(40);
    expect(messagesIn(locale).description.message.length).toBeLessThanOrEqual(112);
});
