import { describe, expect, it } from 'vitest';

import { transliterate } from '..';

describe('transliterate', () => {
    it.each([
        ['Евгений Зотов', 'ru', 'en', 'Yevgeny Zotov'],
        ['佐藤健太', 'ja', 'en', 'Sato Kenta'],
        ['アリス', 'ja', 'en', 'Alice'],
        ['服部純一郎', 'ja', 'ru', 'Хаттори Дзюнъитиро'],
        ['林晚晴', 'zh', 'en', 'Lin Wanqing'],
        ['欧阳雪', 'zh', 'ru', 'Оуян Сюэ'],
        ['張國強', 'zh-TW', 'zh', '张国强'],
        ['王太太', 'zh', 'en', 'Mrs. Wang'],
        ['김민준', 'ko', 'en', 'Kim Minjun'],
        ['김민준', 'ko', 'ja', 'キム・ミンジュン'],
        ['Mrs. Hale', 'en', 'ru', 'миссис Хейл'],
        ['Mrs. Hale', 'en', 'ja', 'ヘイル夫人'],
        ['Jacques Moreau', 'fr', 'ko', '자크 모로'],
        ['Heinrich', 'de', 'zh-TW', '海恩里赫'],
        ['Mrs. Hale', 'en', 'de', 'Mrs. Hale'],
    ] as const)('spells %s (%s) in %s as %s', async (name, src, dst, spelling) => {
        expect(await transliterate(name, src, dst)).toBe(spelling);
    });

    it('prefers furigana to the dictionary, for a whole name or a part', async () => {
        expect(await transliterate('月', 'ja', 'en', [{ base: '月', reading: 'るな' }])).toBe('Runa');
        expect(await transliterate('佐藤月', 'ja', 'en', [{ base: '月', reading: 'るな' }])).toBe('Sato Runa');
    });
});
