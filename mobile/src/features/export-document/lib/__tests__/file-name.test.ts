import { fileNameOf } from '../file-name';

const named = (title, rest = {}) => fileNameOf({ title, format: 'pdf', content: 'translated', sourceLang: 'ja', targetLang: 'en', ...rest });

it('names a copy by its title and languages', () => {
    expect(named('灯台')).toBe('灯台 (en).pdf');
    expect(named('灯台', { content: 'bilingual', format: 'epub' })).toBe('灯台 (ja-en).epub');
    expect(named('灯台', { content: 'recognized', sourceLang: null })).toBe('灯台.pdf');
});

it('keeps any title inside one short, visible file name', () => {
    expect(named('../../a\\b:\n100%?')).toBe('a b 100 (en).pdf');
    expect(named('..', { content: 'recognized', sourceLang: null })).toBe('recognized.pdf');
    expect(new TextEncoder().encode(named('𠮷'.repeat(300))).length).toBeLessThan(230);
});
