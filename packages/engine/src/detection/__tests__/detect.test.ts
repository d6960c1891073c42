import { describe, expect, it } from 'vitest';

import { detectLanguage, languageOfDetection } from '..';

const languageOf = async text => languageOfDetection(await detectLanguage(text));

describe('language detection', () => {
    it.each([
        ['en', 'WHERE DID YOU PUT THE KEYS?'],
        ['ja', 'えっ!?'],
        ['ja', '東京駅 営業時間 円'],
        ['ja', '新しいiPhoneを買った'],
        ['zh', '你们为什么还没来？'],
        ['zh-TW', '你們為什麼還沒來？'],
        ['ko', '뭐야?'],
        ['ru', 'Куда ты положил ключи?'],
        ['uk', 'Куди ти поклав ключі від будинку?'],
        ['es', '¿Dónde pusiste las llaves de la casa?'],
        ['pt', 'Onde você colocou as chaves da casa?'],
        ['fr', 'Où as-tu mis les clés de la maison ?'],
        ['de', 'Wo hast du die Schlüssel hingelegt?'],
        ['it', 'Dove hai messo le chiavi di casa?'],
        ['nl', 'Waar heb je de sleutels gelaten?'],
        ['pl', 'Gdzie położyłeś klucze do domu?'],
        ['cs', 'Kam jsi dal ty klíče od domu?'],
        ['tr', 'Evin anahtarlarını nereye koydun?'],
        ['id', 'Di mana kamu menaruh kunci rumah?'],
    ])('tells %s from "%s"', async (code, text) => expect(await languageOf(text)).toBe(code));

    it.each(['Taxi', '出口', '12:30 €5', '', 'xkq zzv prrt wqq'])('leaves "%s" to the user', async text => {
        await expect(languageOf(text)).rejects.toMatchObject({ code: 'LANGUAGE_UNKNOWN' });
    });

    it.each([
        ['Vietnamese', 'Tôi không biết bạn đang nói gì'],
        ['Thai', 'วันนี้อากาศดีมาก เราไปเดินเล่นกันเถอะ'],
        ['Swedish', 'Jag vet inte vad du pratar om'],
    ])('names %s as unsupported', async (name, text) => {
        await expect(languageOf(text)).rejects.toMatchObject({ code: 'LANGUAGE_UNSUPPORTED', details: { name } });
    });

    it('reads only the first 500 characters', async () => {
        expect(await languageOf('Der Zug fährt heute nicht. '.repeat(19) + 'これは日本語です。'.repeat(500))).toBe('de');
    });
});
