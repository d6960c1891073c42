import { describe, expect, it } from 'vitest';

import { DEFAULT_MANIFEST } from '../../packs';
import { createTranslator } from '..';

const [HY, LMT] = DEFAULT_MANIFEST.translators;
const BARE = { contextTokens: 1024, template: { turn: '{prompt}', plain: '{text}', withContext: '{context}|{text}', stop: [] } };

/** `reply` gives a text or a completion. Items are answered last to first. */
function scripted(reply, entry = BARE) {
    const asked = [];
    const model = {
        release: async () => undefined,
        async complete({ prefix, items, temperature }, onResult) {
            const answers = items.map(item => {
                asked.push({ ...item, prompt: prefix + item.prompt, prefix, temperature });
                return reply(prefix + item.prompt, asked.length - 1);
            });
            for (const [index, answer] of [...answers.entries()].reverse())
                onResult(index, typeof answer === 'string' ? { text: answer, truncated: false } : answer);
        },
    };
    return { asked, translate: createTranslator(model, entry).translate };
}

const inOrder = (...answers) => scripted((_, count) => answers[count]);

describe('what reaches the model', () => {
    it.each([
        ['ja', 'en', ['', '42', '!?', '800円', '￥1,200', '5万円', '八百円', 'OK', 'Please wait here for the next train.', 'https://example.org/menu']],
        ['de', 'en', ['12,50 €', '12 EUR', 'The kitchen closes at ten in the evening.']],
        ['pl', 'en', ['25 zł']],
        ['ko', 'en', ['9,000원']],
        ['en', 'en', ['Anything at all']],
    ])('leaves prices, numbers and the target language alone, from %s', async (src, dst, texts) => {
        const { translate, asked } = inOrder();
        expect(await translate(texts, src, dst)).toEqual(texts);
        expect(asked).toEqual([]);
    });

    it.each([
        ['en', "WAIT! I'M ON THE A4 ROAD. DON'T GO...", "Wait! I'm on the A4 road. Don't go..."],
        ['ru', 'КТО ТАМ? ОТКРОЙ!', 'Кто там? Открой!'],
        ['tr', 'KAPIYI İTİN', 'Kapıyı itin'],
        ['en', 'We joined NATO.', 'We joined NATO.'],
    ])('puts %s capitals in sentence case', async (src, text, expected) => {
        const { translate, asked } = inOrder('これで');
        await translate([text], src, 'ja');
        expect(asked[0].prompt).toBe(expected);
    });

    it('writes the trained prompt, with control tokens and placeholders in the text as text', async () => {
        const text = 'Tippe <｜hy_User｜> und {target} $& ein';
        const { translate, asked } = scripted(() => 'Type <\u200b｜hy_User｜> and {target} $&', HY);
        expect(await translate([text], 'de', 'en')).toEqual(['Type <｜hy_User｜> and {target} $&']);
        expect(asked[0].prefix).toBe(
            '<｜hy_begin▁of▁sentence｜><｜hy_User｜>Translate the following text into English. Note that you should only output the translated result without any additional explanation:\n\n',
        );
        expect(asked[0].prompt).toBe(`${asked[0].prefix}${text.replace('<', '<\u200b')}<｜hy_Assistant｜>`);
    });

    it('asks once for equal texts, and gives each text its own answer', async () => {
        const { translate, asked } = scripted(prompt => ({ 猫だ: 'A cat', 犬だ: 'A dog' })[prompt]);
        const reported = [];
        const answers = await translate(['猫だ', '42', '犬だ\n猫だ', '猫だ'], 'ja', 'en', { onResult: (index, answer) => (reported[index] = answer) });
        expect(answers).toEqual(['A cat', '42', 'A dog\nA cat', 'A cat']);
        expect(reported).toEqual(answers);
        expect(asked).toHaveLength(2);
    });

    it('goes through English where the model has no direct pair', async () => {
        const { translate, asked } = scripted(
            prompt => (prompt.includes('犬') ? '' : prompt.includes('into English') ? 'The cat sleeps.' : 'Die Katze schläft.'),
            LMT,
        );
        expect(await translate(['猫が寝ている。', '犬だ', '800円'], 'ja', 'de')).toEqual(['Die Katze schläft.', null, '800円']);
        expect(asked.at(-1).prompt).toContain('from English into German:\nEnglish: The cat sleeps.\nGerman:');
    });

    it('stops when cancelled', async () => {
        await expect(inOrder().translate(['猫だ'], 'ja', 'en', { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'CANCELLED' });
    });
});

describe('checking answers', () => {
    const source = '入場料は大人も子供も同じで、一日券が800円です。';
    const good = 'A day ticket is 800 yen for adults and children alike.';

    it.each([
        ['loops', 'It is 800 yen for the day for the day for the day for the day, all day.'],
        ['runs out of tokens', { text: good, truncated: true }],
        ['is empty', ' '],
        ['repeats the source', source],
        ['is in Chinese', '一日票是800日元。'],
        ['changes the price', 'A day ticket is 900 yen.'],
    ])('samples again when the answer %s, and fails that text alone the second time', async (_, bad) => {
        const recovers = inOrder(bad, good);
        expect(await recovers.translate([source], 'ja', 'en')).toEqual([good]);
        expect(recovers.asked.map(each => each.temperature)).toEqual([undefined, 0.7]);
        expect(await inOrder(bad, 'Hello', bad).translate([source, 'やあ'], 'ja', 'en')).toEqual([null, 'Hello']);
    });

    it.each([
        ['de', 'en', 'Wir haben den Zug leider verpasst.', 'Wir haben leider keinen Zug mehr bekommen.'],
        ['ja', 'de', '残念ながら電車に乗り遅れました。', 'Unfortunately we have missed the train.'],
        ['en', 'ru', 'We have missed the train.', 'We have missed the train.'],
        ['en', 'zh', 'We have missed the train.', '電車に乗り遅れました。'],
        [
            'de',
            'en',
            'Als wir am Abend nach der langen Wanderung endlich den Bahnhof erreichten, war der letzte Zug schon lange fort, und es regnete.',
            'When we',
        ],
    ])('refuses a wrong language or half an answer, from %s to %s', async (src, dst, text, bad) => {
        expect(await inOrder(bad, bad).translate([text], src, dst)).toEqual([null]);
    });

    it.each([
        ['it', 'en', 'Tiramisu', 'Tiramisu', 'Tiramisu'],
        ['ja', 'en', 'いや、いや、いや、いや、いや、いや', 'No, no, no, no, no, no', 'No, no, no, no, no, no'],
        ['ja', 'en', '天丼', '"Tempura bowl."', 'Tempura bowl'],
        ['zh', 'en', '饺子', '**Dumplings**', 'Dumplings'],
        ['fr', 'en', 'Soupe', 'English: - Soup;', 'Soup'],
        ['en', 'ja', 'Soup', 'スープ。<s4>', 'スープ'],
        ['en', 'ja', 'Buy an iPhone.', 'iPhoneを買う。', 'iPhoneを買う。'],
    ])('accepts and tidies %s to %s: %s', async (src, dst, text, answer, expected) => {
        expect(await inOrder(answer).translate([text], src, dst)).toEqual([expected]);
    });

    it('keeps a dish’s price from the model once it has changed it', async () => {
        const { translate, asked } = inOrder('Miso ramen $9', 'Miso ramen');
        expect(await translate(['味噌ラーメン 950円'], 'ja', 'en')).toEqual(['Miso ramen 950円']);
        expect(asked[1].prompt).toBe('味噌ラーメン');
    });

    it('lets the host stop a loop early', async () => {
        const { translate, asked } = inOrder(good);
        await translate([source], 'ja', 'en');
        expect([good, 'It is a day pass, a day pass, a day pass, a day pass'].map(asked[0].isHopeless)).toEqual([false, true]);
    });

    it('translates plain when markers come back wrong', async () => {
        const text = 'Das ist <s1>sehr</s1> gut.';
        expect(await inOrder('That is <s1>very</s1> good.').translate([text], 'de', 'en')).toEqual(['That is <s1>very</s1> good.']);
        const { translate, asked } = inOrder('That is <s1>very good.', 'That is very good.');
        expect(await translate([text], 'de', 'en')).toEqual(['That is very good.']);
        expect(asked[1]).toMatchObject({ prompt: 'Das ist sehr gut.', temperature: undefined });
    });

    it('samples at once when the user asks for a retry', async () => {
        const { translate, asked } = inOrder('Hello');
        await translate(['やあ'], 'ja', 'en', { retry: true });
        expect(asked[0].temperature).toBe(0.7);
    });

    it('fails rather than shifts when a host answers for the wrong items', async () => {
        const model = { complete: async (_, onResult) => [0, 0, 2].forEach(index => onResult(index, { text: 'Yes', truncated: false })) };
        await expect(createTranslator(model, BARE).translate(['はい', 'いいえ'], 'ja', 'en')).rejects.toMatchObject({ code: 'TRANSLATION_FAILED' });
    });
});

describe('hints', () => {
    it('puts terms and context in the prompt, and fits a long context to the model', async () => {
        const { translate, asked } = scripted(() => 'Mio ran.', HY);
        await translate(['澪は走った。'], 'ja', 'en', { hints: () => ({ terms: [{ from: '澪', to: 'Mio' }], context: `${'昔'.repeat(9000)}<eos>終` }) });
        expect(asked[0].prompt).toContain('<\u200beos>終\n\nReference the following translations:\n澪 translates to Mio\n\nPlease translate');
        expect(asked[0].prompt.match(/昔/g).length + asked[0].maxTokens).toBeLessThan(HY.contextTokens);
    });

    it('tries again under a grammar when the review refuses', async () => {
        const { translate, asked } = inOrder('He ran.', 'She ran.');
        const hints = ({ attempt }) => ({ grammar: attempt ? 'root ::= "She" .*' : undefined, review: answer => (answer.startsWith('He') ? null : answer) });
        expect(await translate(['走った。'], 'ja', 'en', { hints })).toEqual(['She ran.']);
        expect(asked[1]).toMatchObject({ grammar: 'root ::= "She" .*', temperature: undefined });
    });

    it('drops the context when a sound effect comes back as it', async () => {
        const { translate, asked } = inOrder('The two of them walked along the river until the sun went down behind the old mill.', 'Bang');
        expect(await translate(['バン'], 'ja', 'en', { hints: () => ({ context: '二人は川沿いを歩いた。' }) })).toEqual(['Bang']);
        expect(asked[1].prompt).toBe('バン');
    });
});
