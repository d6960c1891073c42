import '../../../../jest/app-modules';

import { Fault } from '@facing/contract';

import { describeFault, RESOURCES } from '..';

const placeholders = (tree, path = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [`${path}${key} ${(value.match(/{{.*?}}/g) ?? []).sort()}`] : placeholders(value, `${path}${key}.`),
    );

it.each(['es', 'pt-BR'])('has every English string in %s, with the same placeholders', language => {
    expect(placeholders(RESOURCES[language]).sort()).toEqual(placeholders(RESOURCES.en).sort());
});

it('names the language in a fault when it is known', () => {
    expect(describeFault(new Fault('PACK_MISSING', '', { language: 'ko' }))).toBe('Download the Korean pack when online');
    expect(describeFault(new Fault('PACK_MISSING', ''))).toBe('Download a language pack when online');
    expect(describeFault(new Fault('LANGUAGE_UNSUPPORTED', '', { language: 'ar' }))).toContain('Arabic');
});

it('leaves what looks like a placeholder in a value as text', () => {
    expect(describeFault(new Error('$t(common:back) {{cause}} <b>'))).toBe('Something went wrong: $t(common:back) {{cause}} <b>');
});
